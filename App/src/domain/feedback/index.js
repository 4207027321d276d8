export {
  createPayload,
  getRetryDelayMs,
  getStatusAfterResponse,
  REQUEST_TIMEOUT_MS,
  RETRY_DELAY_RANGE_MS,
} from './delivery';
export { EMPTY_DRAFT, removeNulCharacters, validateDraft } from './draft';
export { MESSAGE_LENGTH_RANGE } from './messageLength';

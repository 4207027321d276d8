import { Notice } from '../../../components';
import {
  formatTime,
  formatUtcOffset,
  getSolarTermUncertaintyMs,
  MS_PER_MINUTE,
} from '../../../domain/calendar';
import { getTransitionsOnDate } from '../../../domain/yunqi';
import { useYunqiText } from '../useYunqiText';

/** Gives the time of the change when a year or a step of `results` starts on `date`. */
export function TransitionNotice({ results, date }) {
  const { t } = useYunqiText();

  return results.flatMap((result) =>
    getTransitionsOnDate(result, date).map(({ type, index, startTime }) => {
      const values = {
        time: formatTime(startTime.dateTime),
        offset: formatUtcOffset(startTime.utcOffsetMinutes),
      };
      const message =
        type === 'year'
          ? t('transition.year', { ...values, year: result.year })
          : t('transition.step', { ...values, step: t(`stepName.${type}.${index}`) });
      const minuteCount = getSolarTermUncertaintyMs(result.year) / MS_PER_MINUTE;
      const uncertainty = minuteCount > 0 ? ` ${t('transition.uncertainty', { minuteCount })}` : '';
      return <Notice key={type} message={message + uncertainty} />;
    }),
  );
}

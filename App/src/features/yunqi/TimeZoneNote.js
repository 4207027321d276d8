import { useSelector } from 'react-redux';
import { Text } from '../../components';
import { formatUtcOffset, getDeviceUtcOffsetMinutes } from '../../domain/calendar';
import { useYunqiText } from './useYunqiText';

/** Names the time zone of the displayed dates, with its offset on `date`. */
export function TimeZoneNote({ date, options }) {
  const { t } = useYunqiText();
  const timeZone = useSelector((state) => state.yunqi.timeZone);
  const offset = formatUtcOffset(options.utcOffsetMinutes ?? getDeviceUtcOffsetMinutes(date));
  return (
    <Text variant="footnote" color="textSecondary">
      {t(`timeZoneNote.${timeZone}`, { offset })}
    </Text>
  );
}

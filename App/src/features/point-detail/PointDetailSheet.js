import { Sheet } from '../../components';
import { PointDetail } from './PointDetail';

/** Point Detail for narrow windows. It is open while `pointCode` is set. */
export function PointDetailSheet({ pointCode, height, onClose, ...props }) {
  return (
    <Sheet isVisible={Boolean(pointCode)} height={height} onClose={onClose}>
      <PointDetail pointCode={pointCode} isInSheet onClose={onClose} {...props} />
    </Sheet>
  );
}

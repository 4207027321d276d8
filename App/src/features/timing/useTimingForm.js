import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCurrentTime } from '../../components/useCurrentTime';
import { formatUtcOffset } from '../../domain/calendar';
import { locationChanged, timingSlice } from '../../store/timingSlice';
import { readLocation, readTimingForm, toDateTimeFields } from './timingForm';
import { useDeviceLocation } from './useDeviceLocation';

const UNSET_LOCATION = timingSlice.getInitialState();

/** The state of the timing inputs (see readTimingForm) and the actions that change it. */
export function useTimingForm() {
  const dispatch = useDispatch();
  const currentTime = useCurrentTime();
  const storedLocation = useSelector((state) => state.timing);

  // Formik validates asynchronously, which would show a result beside input that it does not match.
  // readTimingForm validates during rendering instead.
  const { values, setFieldValue } = useFormik({
    initialValues: { dateTime: null, location: storedLocation },
    validateOnChange: false,
  });
  const form = useMemo(() => readTimingForm(values, currentTime), [values, currentTime]);

  function setLocation(locationFields) {
    setFieldValue('location', locationFields);
    if (readLocation(locationFields).isValid) dispatch(locationChanged(locationFields));
  }

  const deviceLocation = useDeviceLocation((longitude) =>
    setLocation({ ...UNSET_LOCATION, longitudeText: longitude.toFixed(2), isFromDevice: true }),
  );

  function editLocation(changedFields) {
    deviceLocation.cancel();
    setLocation({ ...values.location, ...changedFields });
  }

  function editDateTime(changedFields) {
    const { date, timeText } = form.dateTimeFields;
    setFieldValue('dateTime', { date, timeText, ...changedFields });
  }

  const clearDeviceLongitude = useEffectEvent(() => {
    if (values.location.isFromDevice) editLocation({ longitudeText: '', isFromDevice: false });
  });
  useEffect(() => {
    if (deviceLocation.status === 'disabled') clearDeviceLongitude();
  }, [deviceLocation.status]);

  return {
    ...form,
    locationFields: values.location,
    isFollowingClock: values.dateTime === null,
    deviceLocation,
    setDate: (date) => editDateTime({ date }),
    setTimeText: (timeText) => editDateTime({ timeText }),
    setInstant: (instant) => setFieldValue('dateTime', toDateTimeFields(instant, form.location)),
    followClock: () => setFieldValue('dateTime', null),
    setLongitudeText: (longitudeText) =>
      editLocation({ longitudeText, isFromDevice: false, cityName: null }),
    setUtcOffsetText: (utcOffsetText) => editLocation({ utcOffsetText }),
    setDaylightSaving: (isDaylightSaving) => editLocation({ isDaylightSaving }),
    setCity: (city) =>
      editLocation({
        ...UNSET_LOCATION,
        longitudeText: String(city.longitude),
        utcOffsetText: formatUtcOffset(city.utcOffsetMinutes),
        cityName: city.nameEn,
      }),
  };
}

import { useDispatch, useSelector } from 'react-redux';
import { settingsChanged } from '../../store/settingsSlice';

/** Returns the `{ value, onChange }` props that bind a control to the setting `name`. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.settings[name]);
  return { value, onChange: (newValue) => dispatch(settingsChanged({ [name]: newValue })) };
}

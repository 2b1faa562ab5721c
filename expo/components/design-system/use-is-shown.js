import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsInForeground } from '../../lib/store/device/device-slice.js';

/** Screens stay mounted out of sight, where following every GPS fix would only cost battery. */
export function useIsShown() {
    const isInForeground = useSelector(selectIsInForeground);

    return useIsFocused() && isInForeground;
}

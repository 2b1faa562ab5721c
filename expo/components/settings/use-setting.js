import { kebabCase } from 'es-toolkit';
import { useDispatch, useSelector } from 'react-redux';
import {
    selectSettings,
    settingsChanged,
} from '../../lib/store/settings/settings-slice.js';

/** The props that bind a stepper or a choice to one setting. */
export function useSetting(name) {
    const dispatch = useDispatch();

    return {
        onChange: (value) => dispatch(settingsChanged({ [name]: value })),
        testID: `setting-${kebabCase(name)}`,
        value: useSelector(selectSettings)[name],
    };
}

export function useSwitchSetting(name) {
    const { value, ...props } = useSetting(name);

    return { isOn: value, ...props };
}

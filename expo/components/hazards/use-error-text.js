import { useTranslation } from 'react-i18next';

/** Gives the function from the code of a failed call or sign-in to its sentence. */
export function useErrorText() {
    const { t } = useTranslation('community');

    return (code) => t([`errors.${code}`, 'errors.server']);
}

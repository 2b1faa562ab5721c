import { useNavigation } from '@react-navigation/native';

/** Gives the function that leaves a sheet for the Account screen. A sheet sees only the root navigator. */
export function useOpenAccount(onLeave) {
    const navigation = useNavigation();

    return () => {
        onLeave();
        navigation.navigate('Home', { screen: 'Account' }, { pop: true });
    };
}

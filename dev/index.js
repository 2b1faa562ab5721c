import { Platform } from 'react-native';

if (Platform.OS === 'web') {
    require('./browser/start-in-browser.js').startInBrowser();
} else {
    require('./start-on-phone.js').startOnPhone();
}

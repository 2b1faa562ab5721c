/**
 * What an entry point may hand in as `mailSender` and `smsSender`. With neither, sign-in by code is off.
 *
 * @typedef {object} MailSender
 * @property {(mail: {to: string, subject: string, text: string}) => Promise<void>} send
 *
 * @typedef {object} SmsSender
 * @property {(sms: {to: string, text: string}) => Promise<void>} send
 */

const WORDING = {
    de: {
        subject: 'Ihr Farbeam-Anmeldecode',
        warning: 'Geben Sie ihn nicht weiter.',
    },
    en: { subject: 'Your Farbeam sign-in code', warning: 'Do not share it.' },
    fi: {
        subject: 'Farbeam-kirjautumiskoodisi',
        warning: 'Älä kerro sitä kenellekään.',
    },
    ru: {
        subject: 'Код для входа в Farbeam',
        warning: 'Никому его не сообщайте.',
    },
    uk: {
        subject: 'Код для входу у Farbeam',
        warning: 'Нікому його не повідомляйте.',
    },
};

export const CODE_LANGUAGES = Object.keys(WORDING);

export function channelsOf({ mailSender, smsSender }) {
    return [mailSender && 'mail', smsSender && 'sms'].filter(Boolean);
}

export function channelOf(address) {
    return address.includes('@') ? 'mail' : 'sms';
}

export function deliverCode(
    { mailSender, smsSender },
    { address, code, language },
) {
    const { subject, warning } = WORDING[language];
    const message = { text: `${subject}: ${code}. ${warning}`, to: address };

    return channelOf(address) === 'mail'
        ? mailSender.send({ ...message, subject })
        : smsSender.send(message);
}

import { ADDRESS_SCHEMAS } from '@farbeam/functions/shared/account.js';
import { z } from 'zod';

/** The AccountForm field for an address that one of these `channels` can reach. */
export function addressField(t, channels = ['mail']) {
    const kind = channels.length === 1 ? channels[0] : 'either';
    const inputKind = kind === 'sms' ? 'tel' : 'email';

    return {
        autoComplete: inputKind,
        error: t(`account:address.${kind}.error`),
        inputMode: inputKind,
        label: t(`account:address.${kind}.label`),
        schema: z.union(channels.map((channel) => ADDRESS_SCHEMAS[channel])),
    };
}

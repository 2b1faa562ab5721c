import { summariseSite } from '../drive/sites.js';
import {
    describeExtras,
    describeLanes,
    roundDistanceM,
} from '../i18n/hazard-words.js';

function wordApproach(t, { distanceM, hazards }) {
    const site = summariseSite(hazards);
    const subject = [
        t(`hazards:types.${site.type}`),
        describeLanes(t, site.lanes),
    ]
        .filter(Boolean)
        .join(', ');

    return [
        t('voice:approach', { count: roundDistanceM(distanceM), subject }),
        site.limitKmh && t('voice:limit', { limit: site.limitKmh }),
        ...describeExtras(t, site).map((extra) => `${extra}.`),
    ]
        .filter(Boolean)
        .join(' ');
}

const WORDING = {
    approach: wordApproach,
    dashcam: (t, { phrase }) => t(`dashcam:spoken.${phrase}`),
    no_gps: (t) => t('voice:noGps'),
    no_pack: (t, { country }) =>
        t('voice:noPack', { country: t(`common:countries.${country}`) }),
    overspeed: (t, { limitKmh }) => t('voice:overspeed', { limit: limitKmh }),
    section_end: (t, { averageKmh }) =>
        t('voice:sectionEnd', { average: Math.round(averageKmh) }),
    section_over: (t, { limitKmh }) =>
        t('voice:sectionOver', { limit: limitKmh }),
    test: (t) => t('voice:test'),
};

export function wordAnnouncement(t, announcement) {
    return WORDING[announcement.stage](t, announcement);
}

import { readOsm } from './osm.js';
import { findAll, forEachElement } from './xml.js';

function positionOf({ attributes: { lat, lon } }) {
    return lat && lon ? { lat: Number(lat), lon: Number(lon) } : null;
}

function shapeOf(element) {
    const geometry = findAll(element, 'nd').map(positionOf);

    return geometry.some(Boolean) ? { geometry } : positionOf(element);
}

function toOverpassElement(element) {
    const [center] = findAll(element, 'center').map(positionOf);

    return {
        center,
        id: element.attributes.id,
        members: findAll(element, 'member').map((member) => ({
            ...member.attributes,
            ...shapeOf(member),
        })),
        nodes: findAll(element, 'nd').map(({ attributes }) => attributes.ref),
        tags: Object.fromEntries(
            findAll(element, 'tag').map(({ attributes: { k, v } }) => [k, v]),
        ),
        type: element.name,
        ...shapeOf(element),
    };
}

export function readOsmXml(xml) {
    const answer = { elements: [] };

    forEachElement(xml, ['node', 'way', 'relation', 'remark'], (element) => {
        const { action, visible } = element.attributes;

        if (element.name === 'remark') answer.remark = element.text;
        else if (action !== 'delete' && visible !== 'false') {
            answer.elements.push(toOverpassElement(element));
        }
    });

    return readOsm(answer);
}

import { toPosition } from './cells.js';
import { quote, skip } from './entries.js';
import { deviceDirection, sectionHeading } from './osm-directions.js';
import { isDevice, limitInTags, readTags } from './osm-tags.js';

function isPlaced(element) {
    return Number.isFinite(element?.lat) && Number.isFinite(element.lon);
}

// Overpass repeats an element without its tags when a query recurses, and can put positions on members.
function indexElements(elements) {
    const index = new Map();

    function add({ center, tags, ...element }) {
        const where = `${element.type} ${element.id}`;
        const known = index.get(where);

        index.set(where, {
            ...known,
            ...element,
            ...center,
            tags: { ...known?.tags, ...tags },
            where,
        });
    }

    for (const element of elements) {
        add(element);

        for (const member of element.members ?? []) {
            if (isPlaced(member) || member.geometry) {
                add({ ...member, id: member.ref });
            }
        }
    }

    return index;
}

/** A relation's members by role. One that the file lacks stays in its list as null. */
function resolveRelation({ id, members = [], tags, where }, index) {
    const placed = (element) => (isPlaced(element) ? element : null);
    const inRole = (name) =>
        members
            .filter(({ role }) => role === name)
            .map(({ ref, type }) => index.get(`${type} ${ref}`));

    return {
        devices: inRole('device').filter(isPlaced),
        from: inRole('from').map(placed),
        id,
        roads: inRole('section').map((way) =>
            (
                way?.geometry ??
                way?.nodes?.map((ref) => index.get(`node ${ref}`)) ??
                []
            ).map(placed),
        ),
        tags,
        to: inRole('to').map(placed),
        where,
    };
}

function isSection({ from, tags, to }) {
    return (
        /average_speed/.test(tags.enforcement) &&
        [from, to].every((ends) => ends.length === 1 && ends[0])
    );
}

function sectionFields({ devices, from: [start], id, roads, tags, to: [end] }) {
    const { speedLimit, ...kind } = readTags([tags]);

    return {
        ...toPosition(start),
        ...kind,
        direction: sectionHeading(start, end, roads),
        id: `osm-relation-${id}`,
        sectionEnd: toPosition(end),
        speedLimit:
            speedLimit ?? limitInTags(devices.map((device) => device.tags)),
    };
}

function toFields({ device, relations, section }) {
    if (section) return sectionFields(section);
    if (!device) skip('its device is missing from the file');

    return {
        ...toPosition(device),
        ...readTags([device, ...relations].map(({ tags }) => tags)),
        ...deviceDirection(device, relations),
        id: device.isUnnamed ? null : `osm-${device.type}-${device.id}`,
    };
}

/** Takes Overpass JSON. A device is one hazard however many relations name it, and so is a section. */
export function readOsm({ elements, remark = '' }) {
    if (/error/i.test(remark)) {
        throw new Error(
            `Overpass cut this answer short, so download it again: ${quote(remark.trim())}.`,
        );
    }

    const index = indexElements(elements);
    const relationsByDevice = new Map();
    const inSections = new Set();
    const relationEntries = [];

    for (const element of index.values()) {
        const { tags, type, where } = element;

        if (
            type !== 'relation' ||
            !(tags.type === 'enforcement' || tags.enforcement)
        ) {
            continue;
        }

        const relation = resolveRelation(element, index);
        const section = isSection(relation) && relation;

        if (section || relation.devices.length === 0) {
            relationEntries.push({ section, where });
        }

        for (const device of relation.devices) {
            if (section) inSections.add(device);
            else {
                relationsByDevice.set(device, [
                    ...(relationsByDevice.get(device) ?? []),
                    relation,
                ]);
            }
        }
    }

    const standsAlone = (element) =>
        element.type !== 'relation' &&
        isDevice(element.tags) &&
        !inSections.has(element);
    const deviceEntries = [...index.values()]
        .filter(
            (element) => relationsByDevice.has(element) || standsAlone(element),
        )
        .map((device) => ({
            device,
            relations: relationsByDevice.get(device) ?? [],
            where: device.where,
        }));

    return { entries: deviceEntries.concat(relationEntries), toFields };
}

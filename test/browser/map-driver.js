import { expect } from '@playwright/test';

/** The visible map's element, once the map is at rest with everything drawn. */
async function settledMap(page, mapTestId) {
    const element = page.getByTestId(mapTestId).filter({ visible: true });

    await expect
        .poll(
            () =>
                element.evaluate(({ map }) =>
                    Boolean(
                        map?.getSource('hazards') &&
                        map.loaded() &&
                        !map.isMoving(),
                    ),
                ),
            { intervals: [50] },
        )
        .toBe(true);

    return element;
}

/** What a layer has drawn on the screen, as `{geometry, paint, properties}`. A line may come in several pieces. */
export async function renderedFeatures(page, mapTestId, layerId) {
    return (await settledMap(page, mapTestId)).evaluate(({ map }, id) => {
        const { paint } = map.getLayer(id).serialize();

        return map
            .queryRenderedFeatures({ layers: [id] })
            .map(({ geometry, properties }) => ({
                geometry,
                paint,
                properties: { ...properties },
            }));
    }, layerId);
}

export async function mapCamera(page, mapTestId) {
    return (await settledMap(page, mapTestId)).evaluate(({ map }) => ({
        lat: map.getCenter().lat,
        lon: map.getCenter().lng,
        zoom: map.getZoom(),
    }));
}

/** Where a place lies in the window. */
export async function screenPoint(page, mapTestId, { lat, lon }) {
    return (await settledMap(page, mapTestId)).evaluate(
        (element, coordinates) => {
            const { left, top } = element.getBoundingClientRect();
            const { x, y } = element.map.project(coordinates);

            return { x: left + x, y: top + y };
        },
        [lon, lat],
    );
}

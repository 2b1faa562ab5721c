/** Where the map opens while the car's position is unknown. */
export const COUNTRY_CAMERAS = {
    AM: { lat: 40.1, lon: 45, zoom: 6 },
    AZ: { lat: 40.2, lon: 47.7, zoom: 5 },
    BY: { lat: 53.7, lon: 28, zoom: 4.5 },
    DE: { lat: 51.2, lon: 10.4, zoom: 4.5 },
    FI: { lat: 64.8, lon: 26, zoom: 4 },
    GE: { lat: 42.2, lon: 43.4, zoom: 5 },
    KZ: { lat: 48, lon: 67, zoom: 2.5 },
    RU: { lat: 56, lon: 46, zoom: 2.5 },
    UA: { lat: 48.6, lon: 31.2, zoom: 3.5 },
};

/** Where each country's sample drives begin: on dry land in or near its capital. */
export const SAMPLE_ORIGINS = {
    AM: { lat: 40.19, lon: 44.52 },
    AZ: { lat: 40.4, lon: 49.7 },
    BY: { lat: 53.9, lon: 27.56 },
    DE: { lat: 52.52, lon: 13.4 },
    FI: { lat: 60.24, lon: 24.92 },
    GE: { lat: 41.72, lon: 44.78 },
    KZ: { lat: 51.15, lon: 71.44 },
    RU: { lat: 55.76, lon: 37.63 },
    UA: { lat: 50.44, lon: 30.38 },
};

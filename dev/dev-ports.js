export const APP_PORT = 8081;

export const EMULATOR_PORTS = {
    auth: 9099,
    eventarc: 9299,
    firestore: 8080,
    firestoreSocket: 9150,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    tasks: 9499,
};

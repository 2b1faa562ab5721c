import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** The project that the environment names, as `{auth, db, now}`. */
export function connectFirebase() {
    const app = initializeApp();

    return { auth: getAuth(app), db: getFirestore(app), now: Date.now };
}

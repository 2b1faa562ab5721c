rules_version = '2';

// Whatever is not named here is closed. The functions use the Admin SDK, which these rules do not bind.
service cloud.firestore {
    match /databases/{database}/documents {
        match /users/{uid} {
            function isOwner() {
                return request.auth != null && request.auth.uid == uid;
            }

            // The limits of renameSchema in functions/shared/account.js.
            function hasFitName() {
                let name = request.resource.data.displayName;

                return name is string
                    && name.size() >= 2
                    && name.size() <= 30
                    && name.matches('[^\\p{Cc}\\p{Cf}\\p{Zl}\\p{Zp}]*')
                    && name.matches('\\P{Z}(.*\\P{Z})?');
            }

            allow get: if isOwner();
            allow create: if isOwner()
                && request.resource.data.keys().hasOnly(['displayName'])
                && hasFitName();
            allow update: if isOwner()
                && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
                && hasFitName();
        }
    }
}

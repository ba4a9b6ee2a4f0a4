rules_version = '2';

// Whatever isn't allowed here is left to the functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedInAs(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function plusEnds() {
      return get(/databases/$(database)/documents/entitlements/$(request.auth.uid)).data.expiresAt;
    }

    function hasPlus() {
      return request.time < plusEnds();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isNullOrText(value, longest) {
      return value == null || (value is string && value.size() <= longest);
    }

    match /entitlements/{uid} {
      allow get: if signedInAs(uid);
    }

    match /liveEvents/{link} {
      function ownsLink() {
        return signedInAs(get(/databases/$(database)/documents/liveEvents/$(link)).data.owner);
      }

      function mirrorFields() {
        return ['name', 'message', 'clock', 'details', 'players', 'seating', 'standings',
                'sentBy', 'updatedAt'];
      }

      // Taking a link over changes its holder, which shuts out the device that it replaced.
      function isMirror(mirror) {
        return mirror.name is string && mirror.name.size() <= 240
          && isNullOrText(mirror.message, 480)
          && (mirror.clock == null || mirror.clock is map)
          && mirror.details is map
          && mirror.players is string
          && mirror.seating is string
          && (mirror.standings == null || mirror.standings is string)
          && mirror.sentBy == resource.data.holder
          && mirror.updatedAt == request.time;
      }

      allow get: if request.time < resource.data.paidUntil;
      allow read: if signedInAs(resource.data.owner);
      allow update: if signedInAs(resource.data.owner) && hasPlus()
        && changesOnly(mirrorFields()) && isMirror(request.resource.data);

      match /submissions/{submission} {
        // Its id can't be guessed, so only the captain who sent it can ask for it.
        allow get: if true;
        allow list: if ownsLink();
        allow update: if ownsLink() && hasPlus() && changesOnly(['state', 'reason'])
          && request.resource.data.state in ['pending', 'approved', 'rejected']
          && isNullOrText(request.resource.data.get('reason', null), 320);
      }

      match /{part}/{document} {
        allow read: if part in ['private', 'checkIns', 'viewers'] && ownsLink();
      }
    }

    match /clubs/{uid}/{document=**} {
      allow read: if signedInAs(uid);
    }

    match /snapshots/{snapshot} {
      // The same 30 days as GRACE_DAYS in src/domain/plus/entitlement.js.
      function mayRestore(owner) {
        return signedInAs(owner) && request.time < plusEnds() + duration.value(30, 'd');
      }

      allow read: if mayRestore(resource.data.owner);

      match /chunks/{chunk} {
        allow read:
          if mayRestore(get(/databases/$(database)/documents/snapshots/$(snapshot)).data.owner);
      }
    }
  }
}

rules_version = '2';

// Every path that is not matched below is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasDocument(collection, id) {
      return exists(/databases/$(database)/documents/$(collection)/$(id));
    }

    // An ID token outlives its account by up to an hour, so the deletion marker is checked too.
    function isMember() {
      return request.auth != null && !hasDocument('deletions', request.auth.uid);
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && isMember();
    }

    // Authorizes from an id of the form {uid}_{targetId}, which also works on a missing document.
    function isOwnerOfId(id) {
      return isOwner(id.split('_')[0]);
    }

    function isCurator() {
      return request.auth != null && request.auth.token.get('curator', false) == true && isMember();
    }

    function getInput() {
      return request.resource.data;
    }

    function hasExactKeys(keys) {
      return getInput().keys().hasAll(keys) && getInput().keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return getInput().diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    // A document {ownerField, targetField, created_at} stored under the id {owner}_{target}.
    function isOwnRelation(id, ownerField, targetField) {
      return hasExactKeys([ownerField, targetField, 'created_at'])
        && isOwner(getInput()[ownerField])
        && isId(getInput()[targetField])
        && id == getInput()[ownerField] + '_' + getInput()[targetField]
        && getInput().created_at is timestamp;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow update: if isOwner(uid)
        && changesOnly(['locale', 'alerts_enabled', 'alert_radius_m', 'terms_accepted_at'])
        && getInput().locale in ['en', 'es', 'fr', 'pt', 'zh-Hans', 'ja']
        && getInput().alerts_enabled is bool
        && getInput().alert_radius_m is int
        && getInput().alert_radius_m >= 500
        && getInput().alert_radius_m <= 5000
        && (getInput().terms_accepted_at == null || getInput().terms_accepted_at is timestamp);
    }

    match /profiles/{uid} {
      allow read: if true;
      allow update: if isOwner(uid)
        && changesOnly(['display_name', 'bio', 'avatar_url'])
        && isText(getInput().display_name, 2, 40)
        && isText(getInput().bio, 0, 300)
        && (getInput().avatar_url == null || isText(getInput().avatar_url, 1, 1000));
    }

    match /locations/{id} {
      allow read: if resource.data.state == 'published' || isCurator();
    }

    match /location_shows/{id} {
      allow read: if resource.data.state == 'published' || isCurator();
    }

    match /shows/{id} {
      allow read: if true;
    }

    match /areas/{id} {
      allow read: if true;
    }

    match /map_tiles/{id} {
      allow read: if true;
    }

    // Updates are allowed because a queued create is replayed when its reply is lost.
    match /favorites/{id} {
      allow get, delete: if isOwnerOfId(id);
      allow list: if isOwner(resource.data.user_id);
      allow create, update: if isOwnRelation(id, 'user_id', 'location_id');
    }

    match /watchlist/{id} {
      allow get, delete: if isOwnerOfId(id);
      allow list: if isOwner(resource.data.user_id);
      allow create, update: if isOwnRelation(id, 'user_id', 'show_id');
    }

    match /routes/{id} {
      allow read: if isOwner(resource.data.user_id);
      allow delete: if resource == null ? isMember() : isOwner(resource.data.user_id);
    }

    match /journeys/{id} {
      allow read: if isOwner(resource.data.user_id);
      allow update: if isOwner(resource.data.user_id)
        && changesOnly(['title', 'is_saved'])
        && isText(getInput().title, 1, 80)
        && getInput().is_saved is bool;
      allow delete: if resource == null ? isMember() : isOwner(resource.data.user_id);
    }

    match /posts/{id} {
      allow read: if resource.data.state == 'visible'
        || isOwner(resource.data.author_id)
        || isCurator();
      allow delete: if resource == null ? isMember() : isOwner(resource.data.author_id);
    }

    match /location_ratings/{id} {
      allow get: if true;
    }

    match /follows/{id} {
      allow read: if true;
      allow delete: if isOwnerOfId(id);
      allow create, update: if isOwnRelation(id, 'follower_id', 'followee_id')
        && getInput().followee_id != request.auth.uid
        && hasDocument('profiles', getInput().followee_id)
        && !hasDocument('blocks', id)
        && !hasDocument('blocks', getInput().followee_id + '_' + request.auth.uid);
    }

    match /blocks/{id} {
      allow get: if isOwnerOfId(id) || isOwner(id.split('_')[1]);
      allow list: if isOwner(resource.data.blocker_id);
      allow delete: if isOwnerOfId(id);
      allow create, update: if isOwnRelation(id, 'blocker_id', 'blocked_id')
        && getInput().blocked_id != request.auth.uid
        && hasDocument('profiles', getInput().blocked_id);
    }

    match /reports/{id} {
      allow get: if isOwnerOfId(id) || isCurator();
      allow list: if isOwner(resource.data.reporter_id) || isCurator();
      allow create: if hasExactKeys(
          ['reporter_id', 'target_type', 'target_id', 'reason', 'state', 'created_at'])
        && isOwner(getInput().reporter_id)
        && isId(getInput().target_id)
        && id == request.auth.uid + '_' + getInput().target_id
        && getInput().target_type in ['post', 'profile', 'journey', 'location']
        && hasDocument(getInput().target_type + 's', getInput().target_id)
        && getInput().reason in ['spam', 'offensive', 'wrong_info', 'other']
        && getInput().state == 'open'
        && getInput().created_at is timestamp;
    }

    match /alert_logs/{id} {
      allow get: if isOwnerOfId(id);
      allow list: if isOwner(resource.data.user_id);
    }

    match /quotas/{uid} {
      allow get: if isOwner(uid);
    }
  }
}

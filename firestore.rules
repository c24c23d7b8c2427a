rules_version = '2';

// Only a document's owner writes it, and only the server writes what the company
// owns. Whatever is not allowed here is denied. See docs/data.md.
//
// Reading a field that is absent denies the request, so a `hasOnly` followed by a
// check of each field also makes those fields required.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function userOf(id) {
      return get(/databases/$(database)/documents/users/$(id)).data;
    }

    // A token outlives deactivation and a change of role, so the user's document decides.
    function role() {
      let me = userOf(request.auth.uid);
      return me.active && me.companyId == request.auth.token.companyId ? me.role : null;
    }

    function isActive() {
      return role() != null;
    }

    function inMyCompany(d) {
      return d.companyId == request.auth.token.companyId;
    }

    function isMine(d, ownerField) {
      return d[ownerField] == request.auth.uid && inMyCompany(d);
    }

    function isItsDriverOrManager() {
      return inMyCompany(resource.data)
        && (role() == 'manager' || isActive() && resource.data.driverId == request.auth.uid);
    }

    // Values

    function isText(value, most) {
      return value is string && value.size() <= most;
    }

    function isWhole(value, most) {
      return value is int && value >= 0 && value <= most;
    }

    function isBetween(value, least, most) {
      return value is number && value >= least && value <= most;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isReading(value) {
      return isWhole(value, 9999999);
    }

    function hasFields(d, fields) {
      return d.keys().hasOnly(fields) && d.get('stamps', {}) is map;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // The company's records

    match /companies/{id} {
      allow get: if id == request.auth.token.companyId && isActive();
    }

    match /vehicles/{id} {
      allow read: if inMyCompany(resource.data) && isActive();
    }

    match /trailers/{id} {
      allow read: if inMyCompany(resource.data) && isActive();
    }

    match /customers/{id} {
      allow read: if inMyCompany(resource.data) && isActive();
    }

    match /orders/{id} {
      allow read: if isItsDriverOrManager();
    }

    match /users/{id} {
      // This is how a deactivated user learns of it.
      allow get: if id == request.auth.uid && inMyCompany(resource.data);
      allow read: if inMyCompany(resource.data) && isActive();
      allow update: if id == request.auth.uid && isActive()
        && changesOnly(['language', 'stamps'])
        && request.resource.data.language in ['nl', 'fr', 'en', null]
        && request.resource.data.get('stamps', {}) is map;
    }

    // Day sheets

    function dayPath(id) {
      return /databases/$(database)/documents/workdays/$(id);
    }

    function isEditable(day) {
      return isMine(day, 'driverId') && day.status in ['open', 'returned'];
    }

    // A day that carries this request's time is written in the same batch, so its own
    // rule has judged the driver and the state before the batch. That lets Submit end
    // what still runs, and saves two look-ups for each record.
    function mayEditDay(id) {
      let day = getAfter(dayPath(id)).data;
      return day.driverId == request.auth.uid
        && (day.updatedAt == request.time || role() == 'driver' && isEditable(day));
    }

    function maySaveOnSheet(d) {
      return isMine(d, 'driverId')
        && (resource == null || resource.data.workdayId == d.workdayId)
        && mayEditDay(d.workdayId);
    }

    // Undo may delete a record that never reached the server.
    function mayDeleteFromSheet() {
      return resource == null ? role() == 'driver' : mayEditDay(resource.data.workdayId);
    }

    match /workdays/{id} {
      function isMissingCounts(counts) {
        return counts.keys().hasOnly(['place', 'odometer', 'consignmentNo', 'count', 'litres'])
          && counts.get('place', 0) is int && counts.get('odometer', 0) is int
          && counts.get('consignmentNo', 0) is int && counts.get('count', 0) is int
          && counts.get('litres', 0) is int;
      }

      function isLiveStatus(live) {
        return live.keys().hasOnly(['state', 'since', 'stopName', 'missing'])
          && live.state in ['driving', 'at_stop', 'break', 'traffic', 'closed']
          && live.since is number
          && (live.stopName == null || isText(live.stopName, 200))
          && isMissingCounts(live.missing);
      }

      function holdsLock(d) {
        let lock = /databases/$(database)/documents/dayLocks/$(d.driverId + '_' + d.date);
        return getAfter(lock).data.workdayId == id;
      }

      function isWorkday(d) {
        return d.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && isId(d.vehicleId)
          && (d.trailerId == null || isId(d.trailerId))
          && isReading(d.startOdometer)
          && (d.disputedOdometer == null || isReading(d.disputedOdometer))
          && d.startedAt is timestamp
          && (d.status == 'open'
            ? d.closedAt == null && d.endOdometer == null
            : d.closedAt >= d.startedAt && isReading(d.endOdometer))
          && d.amended.hasOnly(['startedAt', 'closedAt'])
          && isBetween(d.gpsKm, 0, 9999999)
          && d.gpsCoverage in ['none', 'partial', 'full']
          && isLiveStatus(d.live)
          && d.updatedAt == request.time
          && d.get('stamps', {}) is map;
      }

      function driverFields() {
        return ['date', 'vehicleId', 'trailerId', 'startOdometer', 'disputedOdometer',
          'endOdometer', 'startedAt', 'closedAt', 'amended', 'gpsKm', 'gpsCoverage',
          'status', 'live', 'updatedAt', 'stamps'];
      }

      function mayStart(d) {
        return isMine(d, 'driverId')
          && d.keys().hasOnly(driverFields().concat(['companyId', 'driverId', 'reviewComment', 'reviewedBy']))
          && d.status == 'open' && d.reviewComment == null && d.reviewedBy == null
          && holdsLock(d);
      }

      function mayChange(before, d) {
        return isEditable(before)
          && changesOnly(driverFields())
          && d.status in [before.status, 'submitted']
          && (d.date == before.date || d.status != 'open' || holdsLock(d));
      }

      allow get: if resource == null && isActive();
      allow read: if isItsDriverOrManager();
      allow create: if role() == 'driver' && mayStart(request.resource.data)
        && isWorkday(request.resource.data);
      allow update: if role() == 'driver' && mayChange(resource.data, request.resource.data)
        && isWorkday(request.resource.data);
    }

    match /dayLocks/{id} {
      function guardsOpenDay(lock) {
        let day = getAfter(dayPath(lock.workdayId)).data;
        return day.date == lock.date && day.status == 'open';
      }

      // Any own day will do: a later edit in the batch may have moved it off this date.
      function mayPoint(d) {
        return isMine(d, 'driverId') && id == d.driverId + '_' + d.date
          && hasFields(d, ['companyId', 'driverId', 'date', 'workdayId', 'stamps'])
          && getAfter(dayPath(d.workdayId)).data.driverId == d.driverId
          && (resource == null || resource.data.workdayId == d.workdayId
            || !existsAfter(dayPath(resource.data.workdayId)) || !guardsOpenDay(resource.data));
      }

      allow get: if id.split('_')[0] == request.auth.uid && isActive();
      allow create, update: if role() == 'driver' && mayPoint(request.resource.data);
    }

    match /stops/{id} {
      function isStop(d) {
        return hasFields(d, ['companyId', 'driverId', 'workdayId', 'orderId', 'placeId',
            'customerId', 'arrivedAt', 'departedAt', 'amended', 'odometer', 'type',
            'consignmentNo', 'pallets', 'rollContainers', 'notes', 'stamps'])
          && (d.orderId == null || isId(d.orderId))
          && (d.placeId == null || isId(d.placeId))
          && (d.customerId == null || isId(d.customerId))
          && d.arrivedAt is timestamp
          && (d.departedAt == null || d.departedAt >= d.arrivedAt)
          && d.amended.hasOnly(['arrivedAt', 'departedAt'])
          && (d.odometer == null || isReading(d.odometer))
          && d.type in ['pickup', 'delivery', 'other']
          && (d.consignmentNo == null || isText(d.consignmentNo, 50))
          && (d.pallets == null || isWhole(d.pallets, 999))
          && (d.rollContainers == null || isWhole(d.rollContainers, 999))
          && (d.notes == null || isText(d.notes, 1000));
      }

      allow read: if isItsDriverOrManager();
      allow create, update: if maySaveOnSheet(request.resource.data) && isStop(request.resource.data);
      allow delete: if mayDeleteFromSheet();
    }

    match /activities/{id} {
      function isActivity(d) {
        return hasFields(d, ['companyId', 'driverId', 'workdayId', 'stopId', 'kind',
            'startedAt', 'endedAt', 'amended', 'litres', 'newVehicleId', 'newTrailerId',
            'odometer', 'newOdometer', 'disputedOdometer', 'stamps'])
          && (d.stopId == null || isId(d.stopId))
          && d.kind in ['load', 'unload', 'wait', 'refuel', 'wash', 'trailer_swap',
            'truck_swap', 'tank_cleaning', 'break', 'traffic']
          && d.startedAt is timestamp
          && (d.endedAt == null || d.endedAt >= d.startedAt)
          && d.amended.hasOnly(['startedAt', 'endedAt'])
          && (d.litres == null || d.litres > 0 && d.litres <= 2000)
          && (d.newVehicleId == null || isId(d.newVehicleId))
          && (d.newTrailerId == null || isId(d.newTrailerId))
          && (d.odometer == null || isReading(d.odometer))
          && (d.newOdometer == null || isReading(d.newOdometer))
          && (d.disputedOdometer == null || isReading(d.disputedOdometer));
      }

      allow read: if isItsDriverOrManager();
      allow create, update: if maySaveOnSheet(request.resource.data) && isActivity(request.resource.data);
      allow delete: if mayDeleteFromSheet();
    }

    // Location

    match /places/{id} {
      function isNewOrMine() {
        return resource == null || isMine(resource.data, 'createdBy');
      }

      function isPlace(d) {
        return hasFields(d, ['companyId', 'createdBy', 'customerId', 'label', 'lat', 'lng',
            'radiusM', 'address', 'timezone', 'stamps'])
          && (d.customerId == null || isId(d.customerId))
          && isText(d.label, 100) && d.label != ''
          && (d.lat == null && d.lng == null || isBetween(d.lat, -90, 90) && isBetween(d.lng, -180, 180))
          && isWhole(d.radiusM, 1000)
          && (d.address == null || isText(d.address, 300))
          && (d.timezone == null || isText(d.timezone, 64));
      }

      allow read: if inMyCompany(resource.data) && isActive();
      allow create, update: if isNewOrMine() && isActive()
        && isMine(request.resource.data, 'createdBy') && isPlace(request.resource.data);
      allow delete: if isNewOrMine() && isActive();
    }

    match /locationPoints/{id} {
      function isChunk(d) {
        return hasFields(d, ['companyId', 'driverId', 'workdayId', 'fromAt', 'toAt', 'points', 'stamps'])
          && d.fromAt <= d.toAt
          && d.points is list && d.points.size() <= 200;
      }

      // Points travel behind Submit, so the sheet's state plays no part. The start
      // may have been moved into a chunk since it was recorded.
      function isInsideMyDay(d) {
        let day = getAfter(dayPath(d.workdayId)).data;
        return isMine(d, 'driverId') && isMine(day, 'driverId')
          && d.toAt >= day.startedAt && (day.closedAt == null || d.toAt <= day.closedAt);
      }

      allow read: if isItsDriverOrManager();
      allow create: if role() == 'driver'
        && isInsideMyDay(request.resource.data) && isChunk(request.resource.data);
      // No cursor covers points, so a lost reply brings the same chunk again.
      allow update: if role() == 'driver' && isMine(resource.data, 'driverId')
        && changesOnly(['stamps']) && isChunk(request.resource.data);
    }

    // Chat

    // The id names the members: group_{driver} with all managers, or direct_{a}_{b}.
    function isMember(conversationId) {
      let parts = conversationId.split('_');
      return isActive()
        && (request.auth.uid in parts || parts[0] == 'group' && role() == 'manager');
    }

    function namesColleagues(parts) {
      return parts[0] == 'group'
        ? parts.size() == 2 && inMyCompany(userOf(parts[1]))
        : parts[0] == 'direct' && parts.size() == 3 && parts[1] < parts[2]
          && inMyCompany(userOf(parts[1])) && inMyCompany(userOf(parts[2]));
    }

    function mayWriteIn(conversationId) {
      return isMember(conversationId) && namesColleagues(conversationId.split('_'));
    }

    match /conversations/{conversationId} {
      allow get: if isMember(conversationId) && (resource == null || inMyCompany(resource.data));
      allow list: if inMyCompany(resource.data) && request.auth.uid in resource.data.memberIds
        && isActive();

      match /messages/{id} {
        function isMessage(d) {
          return hasFields(d, ['companyId', 'conversationId', 'senderId', 'clientId', 'text',
              'writtenAt', 'sentAt', 'ordinal', 'stamps'])
            && d.conversationId == conversationId && d.clientId == id
            && isText(d.text, 2000) && d.text.trim() != ''
            && d.writtenAt is timestamp && d.sentAt == request.time
            && d.ordinal is int;
        }

        allow read: if inMyCompany(resource.data) && isMember(conversationId);
        allow create: if isMine(request.resource.data, 'senderId') && mayWriteIn(conversationId)
          && isMessage(request.resource.data);
      }
    }

    match /readMarkers/{id} {
      function movesForward(d) {
        return isMine(d, 'userId') && id == d.conversationId + '_' + d.userId
          && hasFields(d, ['companyId', 'conversationId', 'userId', 'readUpToAt', 'stamps'])
          && d.readUpToAt <= request.time
          && (resource == null || d.readUpToAt >= resource.data.readUpToAt);
      }

      allow read: if isMine(resource.data, 'userId') && isActive();
      allow read: if inMyCompany(resource.data) && isMember(resource.data.conversationId);
      allow create, update: if movesForward(request.resource.data)
        && mayWriteIn(request.resource.data.conversationId);
    }

    match /notifications/{id} {
      allow read: if isMine(resource.data, 'userId') && isActive();
    }

    // The queue

    match /cursors/{id} {
      function isMyCursor() {
        return id.split('_')[0] == request.auth.uid && isActive();
      }

      // A repeated or late batch starts from the wrong number, and is denied whole.
      function advances(d) {
        return isMine(d, 'userId')
          && d.keys().hasOnly(['companyId', 'userId', 'prev', 'seq', 'changeIds'])
          && d.prev == (resource == null ? 0 : resource.data.seq)
          && d.seq is int && d.seq > d.prev
          && d.changeIds is list && isBetween(d.changeIds.size(), 1, 100);
      }

      allow get: if isMyCursor();
      allow create, update: if isMyCursor() && advances(request.resource.data);
    }
  }
}

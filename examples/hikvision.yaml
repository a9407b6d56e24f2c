# A Hikvision plate camera. Under HTTP listening, give it 192.0.2.2, port 8480 and /hikvision?secret=...
backend: https://barriers.example.org
key: paste-the-controller-key-here

hook:
  # The address of this machine on the network of the devices.
  host: 192.0.2.2
  port: 8480
  secret: replace-with-a-long-random-secret

channels:
  main-gate:
    simulated: true

readers:
  entry-camera:
    source: http
    path: hikvision
    channel: main-gate
    direction: in
    method: anpr
    when:
      EventNotificationAlert.eventType: ANPR
    unless:
      EventNotificationAlert.isDataRetransmission: 'true'
      EventNotificationAlert.ANPR.alarmDataType: '1'
      # A vehicle that drives away from the camera.
      EventNotificationAlert.ANPR.direction: reverse
    fields:
      value: EventNotificationAlert.ANPR.licensePlate
      confidence: EventNotificationAlert.ANPR.confidenceLevel
      vehicleClass: EventNotificationAlert.ANPR.vehicleType
      time: EventNotificationAlert.dateTime
      id: EventNotificationAlert.UUID
    confidenceScale: 100
    classes:
      car: [vehicle, SUVMPV, pickupTruck]
      van: van
      truck: [truck, buggy]
      bus: [bus, largeBus]
      motorcycle: twoWheelVehicle

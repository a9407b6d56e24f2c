# Axis License Plate Verifier, pushing by HTTP POST to http://192.0.2.2:8480/axis with the secret as its password.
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
    path: axis
    channel: main-gate
    direction: in
    method: anpr
    # "lost" comes long after the vehicle has gone, and a heartbeat has no state.
    # The direction is unknown at first, so the camera must have seen the vehicle come in.
    when: { carState: [new, update], carMoveDirection: in }
    fields:
      value: plateUTF8
      confidence: plateConfidence
      vehicleClass: vehicle_info.type
      time: capture_timestamp
      id: carID
    minConfidence: 0.6
    classes: { car: [car, SUV], van: van, truck: truck, bus: bus }

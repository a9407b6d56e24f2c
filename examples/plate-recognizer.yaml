# Plate Recognizer Stream, on site. Its webhook is http://192.0.2.2:8480/plates?secret=...
# Set its max_prediction_delay to 2: a reading that is 5 s old opens nothing.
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
    path: plates
    channel: main-gate
    direction: in
    method: anpr
    when: { hook.event: recognition, data.camera_id: camera-1 }
    fields:
      # The second path is where detection_mode = vehicle puts the text and the score.
      value: [data.results.*.plate, data.results.*.plate.props.plate.0.value]
      confidence:
        [data.results.*.score, data.results.*.plate.props.plate.0.score]
      vehicleClass: data.results.*.vehicle.type
      time: data.timestamp
    # Stream stamps its results in UTC.
    timezone: UTC
    minConfidence: 0.8
    classes:
      car: [Sedan, SUV, Pickup Truck]
      van: Van
      truck: Big Truck
      bus: Bus
      motorcycle: Motorcycle

# A Milesight plate camera. Under its post settings choose HTTP, and give it
# http://192.0.2.2:8480/milesight?secret=... Its clock must show the site's time.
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
    path: milesight
    channel: main-gate
    direction: in
    method: anpr
    # A vehicle that drives away from the camera.
    unless: { direction: Away }
    fields:
      # Newer firmware uses the first of each pair of names.
      value: [license_plate, plate]
      confidence: [plate_confidence, confidence]
      vehicleClass: vehicle_type
      time: time
    classes:
      car: [Car, SUV]
      van: Van
      truck: Truck
      bus: Bus
      motorcycle: Motorcycle

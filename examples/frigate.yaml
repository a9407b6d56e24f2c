# Plates and buses from Frigate.
backend: https://barriers.example.org
key: paste-the-controller-key-here

devices:
  broker:
    driver: mqtt
    url: mqtt://192.0.2.30:1883
    presence: { topic: frigate/available }

channels:
  main-gate:
    simulated: true

readers:
  entry-camera:
    source: frigate
    channel: main-gate
    direction: in
    device: broker
    camera: entry
    minConfidence: 0.9
    # Frigate calls vans and lorries "car" too, so that word is left without a class.
    classes: { bus: bus, motorcycle: motorcycle }
    classReads: [bus]
    # Plates and classes count only for a vehicle in this zone.
    zone: lane

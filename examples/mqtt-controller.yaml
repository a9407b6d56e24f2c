# A controller or hub that is already on site and takes whole commands. The topics are those of ratgdo.
backend: https://barriers.example.org
key: paste-the-controller-key-here

devices:
  garage:
    driver: mqtt
    url: mqtt://192.0.2.30:1883
    presence: { topic: garage/status/availability }

channels:
  garage:
    type: gate
    travelSeconds: 25
    relays:
      # With no "off", a payload is sent once, as a command.
      open: { device: garage, topic: garage/command/door, on: open }
      close: { device: garage, topic: garage/command/door, on: close }
      inhibit:
        { device: garage, topic: garage/command/lock, on: lock, off: unlock }
    position: { device: garage, topic: garage/status/door }
    inputs:
      loop:
        {
          device: garage,
          topic: garage/status/obstruction,
          on: obstructed,
          off: clear,
        }

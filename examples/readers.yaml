# Tags, PINs, QR codes, remote controls, calls and SMS.
backend: https://barriers.example.org
key: paste-the-controller-key-here

hook:
  # The address of this machine on the network of the devices.
  host: 192.0.2.2
  port: 8480
  secret: replace-with-a-long-random-secret

devices:
  broker: { driver: mqtt, url: 'mqtt://192.0.2.30:1883' }

channels:
  main-gate:
    simulated: true

readers:
  # A long-range reader behind a serial-to-Ethernet converter.
  windscreen-tags:
    source: tcp
    host: 192.0.2.40
    port: 4001
    channel: main-gate
    method: rfid
    format: hex
    repeatSeconds: 10

  exit-cards:
    source: serial
    path: /dev/ttyUSB0
    baud: 9600
    channel: main-gate
    direction: out
    method: rfid
    format: decimal
    reverseBytes: true

  keypad:
    source: mqtt
    device: broker
    topic: gate/keypad
    channel: main-gate
    method: pin

  radio:
    source: mqtt
    device: broker
    topic: tele/radio/RESULT
    channel: main-gate
    method: remote
    fields: { value: RfReceived.Data }

  # GET /scanner?secret=...&value=..., or the code as the body of a POST.
  scanner:
    source: http
    path: scanner
    channel: main-gate
    method: qr

  # GET /phone?secret=...&from=...&to=..., or a POST as a form or JSON; an SMS adds text.
  gate-number:
    source: phone
    channel: main-gate
    text: [open, auf]

# A sliding gate with one step contact, and a door strike, on Shelly relays of the second generation or later.
# On each Shelly: input type "switch" with factory_reset off; switch in_mode "detached", initial_state "off".
backend: https://barriers.example.org
key: paste-the-controller-key-here

devices:
  gate-shelly:
    driver: shelly
    host: 192.0.2.20
    password: the-password-set-on-the-device
  door-shelly:
    driver: shelly
    host: 192.0.2.21

channels:
  yard-gate:
    type: gate
    travelSeconds: 40
    # Only if the operator's own photocells and edges stop it from closing on anyone.
    selfProtecting: true
    relays:
      step: { device: gate-shelly, switch: 0 }
    inputs:
      closed: { device: gate-shelly, input: 0 }
      opened: { device: gate-shelly, input: 1 }

  side-door:
    type: door
    relays:
      hold: { device: door-shelly, switch: 0 }
    inputs:
      closed: { device: door-shelly, input: 0 }
      exitButton: { device: door-shelly, input: 1 }

# A boom barrier and a turnstile on a Waveshare Modbus POE ETH Relay (B).
# Addresses count from 0.
backend: https://barriers.example.org
key: paste-the-controller-key-here

devices:
  io:
    driver: modbus
    host: 192.0.2.10
    # The module leaves the factory speaking RTU over TCP. Switch it to Modbus TCP, or set framing: rtu.
    port: 502
    # The module times each pulse. For any other module, leave this line out.
    pulse: waveshare

channels:
  main-gate:
    type: barrier
    travelSeconds: 10
    relays:
      open: { device: io, coil: 0 }
      close: { device: io, coil: 1 }
      hold: { device: io, coil: 2 }
    outputs:
      night: { device: io, coil: 3 }
      floodlight: { device: io, coil: 4 }
    inputs:
      opened: { device: io, input: 0 }
      closed: { device: io, input: 1 }
      loop: { device: io, input: 2 }
      exit: { device: io, input: 3 }
      # These two contacts are closed while all is well.
      fault: { device: io, input: 4, invert: true }
      fire: { device: io, input: 5, invert: true }
      keySwitch: { device: io, input: 6 }

  staff-turnstile:
    type: turnstile
    relays:
      open: { device: io, coil: 5 }
      openOut: { device: io, coil: 6 }
    inputs:
      fire: { device: io, input: 5, invert: true }
      panic: { device: io, input: 7 }

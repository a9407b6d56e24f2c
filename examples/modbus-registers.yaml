# A barrier controller that speaks Modbus itself, and a noise meter.
# The addresses and values are made up: take yours from the register map in its manual.
backend: https://barriers.example.org
key: paste-the-controller-key-here

devices:
  controller: { driver: modbus, host: 192.0.2.11 }
  meter: { driver: modbus, host: 192.0.2.12, pollMs: 2000 }

channels:
  car-park:
    relays:
      # With no "off", a value is written once, as a command.
      open: { device: controller, register: 0, on: 1 }
      close: { device: controller, register: 0, on: 2 }
      inhibit: { device: controller, register: 1, on: 1, off: 0 }
    inputs:
      opened: { device: controller, inputRegister: 10, equals: 2 }
      closed: { device: controller, inputRegister: 10, equals: 1 }
      loop: { device: controller, inputRegister: 11, bit: 0 }
      fault: { device: controller, inputRegister: 12 }
    sensors:
      noise_db: { device: meter, register: 0, scale: 0.1 }

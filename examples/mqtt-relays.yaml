# A bollard on a Tasmota relay board with the topic "bollard".
# On the board: PowerOnState 0, SwitchMode1 15, SwitchMode2 15, SensorRetain 1.
backend: https://barriers.example.org
key: paste-the-controller-key-here

devices:
  board:
    driver: mqtt
    url: mqtt://192.0.2.30:1883
    username: hub
    password: the-broker-password
    presence: { topic: tele/bollard/LWT, online: Online }

channels:
  bollard:
    type: bollard
    relays:
      hold:
        device: board
        topic: cmnd/bollard/POWER1
        on: 'ON'
        off: 'OFF'
        state: { topic: stat/bollard/POWER1 }
        # On a selfProtecting channel, this lets the board end the hold if the hub dies.
        pulse: { topic: cmnd/bollard/TimedPower1, payload: '{ms}', cancel: '' }
    outputs:
      bell:
        device: board
        topic: cmnd/bollard/POWER2
        on: 'ON'
        off: 'OFF'
        state: { topic: stat/bollard/POWER2 }
        pulse: { topic: cmnd/bollard/TimedPower2, payload: '{ms}' }
    inputs:
      closed: { device: board, topic: tele/bollard/SENSOR, path: Switch1 }
      loop: { device: board, topic: tele/bollard/SENSOR, path: Switch2 }
    sensors:
      air_quality_index: { device: board, topic: site/air, path: aqi }

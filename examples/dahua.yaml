# A Dahua plate camera. Under Platform Access > ITSAPI, give it the server http://192.0.2.2:8480, turn
# authentication on with any user name and the secret as its password, and leave its paths as they are.
# Under the uploaded information, tick the plate number, vehicle type, driving direction and time.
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
    source: dahua
    channel: main-gate
    direction: in
    method: anpr
    # Several cameras share the path, so give each its own:
    # when: { Picture.SnapInfo.DeviceID: its-device-id }
    unless:
      Picture.Plate.IsExist: 'false'
      # A vehicle that drives away from the camera.
      Picture.SnapInfo.Direction: [Reverse, Leave]
    # The scale of Picture.Plate.Confidence differs between models, so set the threshold in the camera.
    fields:
      value: Picture.Plate.PlateNumber
      vehicleClass: Picture.Vehicle.VehicleType
      time: [Picture.SnapInfo.AccurateTime, Picture.SnapInfo.SnapTime]
    classes:
      car: [SaloonCar, SUV, MPV, Pickup]
      van: Microbus
      truck: [MicroTruck, MidTruck, LargeTruck]
      motorcycle: Motorcycle

import { z } from 'zod';
import { anyCaseOf } from '../config/values';
import type { Device, DeviceContext, PointSchemas } from './device';
import { ModbusDevice } from './modbus';
import { modbusDevice, modbusPoints } from './modbusSettings';
import { MqttDevice } from './mqtt';
import { mqttDevice, mqttPoints } from './mqttSettings';
import { ShellyDevice } from './shelly';
import { shellyDevice, shellyPoints } from './shellySettings';

export const deviceSettings = anyCaseOf(
  'driver',
  z.discriminatedUnion(
    'driver',
    [modbusDevice, shellyDevice, mqttDevice],
    'Use modbus, shelly or mqtt',
  ),
);
export type DeviceSettings = z.infer<typeof deviceSettings>;

export const POINTS: Record<DeviceSettings['driver'], PointSchemas> = {
  modbus: modbusPoints,
  shelly: shellyPoints,
  mqtt: mqttPoints,
};

export function createDevice(
  settings: DeviceSettings,
  context: DeviceContext,
): Device {
  switch (settings.driver) {
    case 'modbus':
      return new ModbusDevice(settings, context);
    case 'shelly':
      return new ShellyDevice(settings, context);
    case 'mqtt':
      return new MqttDevice(settings, context);
  }
}

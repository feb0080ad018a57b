import { LightSensor } from "expo-sensors";

export const createLightMeter = () => ({
  isAvailable: () => LightSensor.isAvailableAsync().catch(() => false),
  watch(onLux) {
    // Any longer interval drops the last reading of a change, which is the settled one.
    LightSensor.setUpdateInterval(0);
    return LightSensor.addListener(({ illuminance }) => onLux(illuminance));
  },
});

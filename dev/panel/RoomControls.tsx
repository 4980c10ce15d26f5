import { EVERYDAY_SOUNDS } from '@/character/tags';
import { useCompanion } from '@/components/useCompanion';
import { useStore } from 'zustand';
import { travelToHour } from '../clock';
import type { StandIns } from '../standIns';
import { Chip, Chips, Section } from './parts';

const HOURS = { now: undefined, '9 am': 9, '2 pm': 14, '9 pm': 21, '11 pm': 23 };
const PLACES = {
  left: { x: -0.8, y: 0 },
  centre: { x: 0, y: 0 },
  right: { x: 0.8, y: 0 },
  above: { x: 0, y: -0.8 },
};
const YAWS = [-20, -10, 0, 10, 20];

export function RoomControls({ device, soundClassifier, faceTracker }: StandIns) {
  const { feelings, downloads } = useCompanion();
  const ears = useStore(downloads.ears.store, (download) => download.state);

  function setHour(hour: number | undefined) {
    travelToHour(hour);
    feelings.record('attention');
  }

  return (
    <Section title="The room">
      <Chips label="Hour">
        {Object.entries(HOURS).map(([label, hour]) => (
          <Chip key={label} label={label} onPress={() => setHour(hour)} />
        ))}
      </Chips>
      <Chips label="Motion">
        <Chip label="lift" onPress={device.lift} />
        <Chip label="shake" onPress={device.shake} />
      </Chips>
      <Chips label="Your face">
        {Object.entries(PLACES).map(([label, place]) => (
          <Chip key={label} label={label} onPress={() => faceTracker.show({ ...place, yaw: 0 })} />
        ))}
        <Chip label="away" onPress={() => faceTracker.show(undefined)} />
      </Chips>
      <Chips label="Head turn">
        {YAWS.map((yaw) => (
          <Chip key={yaw} label={`${yaw}°`} onPress={() => faceTracker.show({ x: 0, y: 0, yaw })} />
        ))}
      </Chips>
      <Chips label="Sounds">
        {ears === 'ready' ? (
          EVERYDAY_SOUNDS.map((sound) => (
            <Chip key={sound} label={sound} onPress={() => soundClassifier.make(sound)} />
          ))
        ) : (
          <Chip
            label="fetch the sound model first"
            isOn={ears === 'downloading'}
            onPress={downloads.ears.start}
          />
        )}
      </Chips>
    </Section>
  );
}

import { faded, group, line, oval, placed, solid } from '../drawing';
import { bolt, cloud, drop, leaf } from '../motifs';
import { around, overhead } from './prop';

const SUNBEAMS =
  'M0 -34V-46M0 34V46M-34 0H-46M34 0H46M24 24l9 9M-24 24l-9 9M24 -24l9 -9M-24 -24l-9 -9';
const flake = line('M0 -20V20M-17 -10L17 10M-17 10L17 -10', 'cream', 5);

export const SKIES = {
  sun: overhead(solid(oval(0, 0, 23), 'gold'), line(SUNBEAMS, 'gold', 7)),
  heat: around(
    placed(group(solid(oval(0, 0, 25), 'orange'), line(SUNBEAMS, 'red', 8)), 134, -162, 1.15),
    line(
      'M-160 -110q-12 -15 0 -30t0 -30M-130 -120q-12 -15 0 -30t0 -30M-100 -110q-12 -15 0 -30t0 -30',
      'orange',
      6,
    ),
  ),
  rainbow: overhead(
    line('M-50 24a52 52 0 0 1 104 0', 'red', 10),
    line('M-39 24a41 41 0 0 1 82 0', 'gold', 10),
    line('M-28 24a30 30 0 0 1 60 0', 'sky', 10),
  ),
  clouds: around(placed(cloud('cream'), 128, -150, 1.25), placed(cloud('grey'), -132, -138, 0.95)),
  rainCloud: overhead(
    placed(cloud('slate'), 2, -22, 1.15),
    line('M-24 16l-5 16M2 16l-8 28M28 16l-5 16', 'sky', 6),
  ),
  raindrops: around(
    placed(drop, 80, -184, 0.8),
    placed(drop, 160, -160, 1),
    placed(drop, 120, -118, 0.6),
    placed(drop, 176, -50, 0.8),
    placed(drop, 172, 104, 0.8),
  ),
  snow: around(
    placed(flake, 140, -150, 1.3),
    placed(flake, -142, -140, 1, 20),
    placed(flake, -76, -196, 0.65),
    placed(flake, 174, 10, 0.7, 10),
    placed(flake, -166, 112, 0.8),
    placed(flake, 76, 122, 0.6),
  ),
  lightning: around(
    placed(bolt, 140, -122, 1.25),
    placed(cloud('slate'), 132, -174, 1.25),
    placed(bolt, -140, -122, 0.85),
    placed(cloud('slate'), -136, -160, 0.9),
  ),
  fog: around(
    faded(
      line(
        'M-176 -112H-40M50 -134H170M-130 -66H180M-184 34H-10M60 50H184M-140 122H110',
        'grey',
        22,
      ),
      0.45,
    ),
  ),
  wind: around(
    line(
      'M-188 -140H-96a17 17 0 1 0 -16 -24M-176 -112H-60M-186 110H-96a14 14 0 1 1 -13 20',
      'sky',
      7,
    ),
    placed({ ...leaf, fill: 'orange' }, 140, -150, 0.8, 70),
  ),
};

import fc from 'fast-check';
import { createCapture } from '@/native/calls/capture';

test('a camera is released however late it opens', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.constantFrom('on', 'off', 'opens')),
      async (device, moves) => {
        const open = new Set();
        const webRtc = {
          async capture(track) {
            await device.schedule(Promise.resolve());
            open.add(track);
            return [track];
          },
          release: (track) => open.delete(track),
        };
        const camera = createCapture(webRtc, { change() {} });
        for (const move of [...moves, 'on', 'off']) {
          if (move !== 'opens') camera.set(move === 'on' ? { video: {} } : null);
          else if (device.count() > 0) await device.waitNext(1);
        }
        await device.waitIdle();
        expect(open.size).toBe(0);
      },
    ),
  ));

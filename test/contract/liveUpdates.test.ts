import { EventEmitter, on } from 'node:events';

import { describeContract } from './contractContext';

describeContract(({ getServer, createFamily }) => {
  let closeSocket: () => void;
  afterEach(() => closeSocket());

  /** Returns a function that resolves to the socket's next message or close code. */
  function openLiveSocket(token: string) {
    const { transport } = getServer();
    const emitter = new EventEmitter();
    const events = on(emitter, 'event');
    const socket = transport.openSocket(`${transport.apiUrl?.replace('http', 'ws')}/live`, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: (text) => emitter.emit('event', JSON.parse(text)),
      onClose: (closeCode) => emitter.emit('event', { closeCode }),
    });
    closeSocket = () => socket.close();
    return async () => (await events.next()).value[0];
  }

  test('announces each of the user’s babies on connecting', async () => {
    const { partner, babyId } = await createFamily();
    const readEvent = openLiveSocket(partner.token);
    expect(await readEvent()).toEqual({ babyId });
  });

  test('announces another member’s push', async () => {
    const { owner, partner, babyId, buildNap } = await createFamily();
    const readEvent = openLiveSocket(partner.token);
    await readEvent();
    await owner.syncBaby(babyId, { sessions: [buildNap()] });
    expect(await readEvent()).toEqual({ babyId });
  });

  test('closes with 4401 for an unknown token', async () => {
    const readEvent = openLiveSocket('unknown');
    expect(await readEvent()).toEqual({ closeCode: 4401 });
  });

  test('closes with 4401 on logout', async () => {
    const { partner } = await createFamily();
    const readEvent = openLiveSocket(partner.token);
    await readEvent();
    await partner.api.logOut(partner.token);
    expect(await readEvent()).toEqual({ closeCode: 4401 });
  });
});

import { api } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { bornAgo, useWorld } from '../support';
import { at, formFor, interest, linkedPair, publishFor, refusalOf } from '../support/scenes';

const world = useWorld();
const edit = (person, body, profile = person) => person.attempt(api.updateProfile, { ...at(profile), body });

describe('a member’s own profile', () => {
  it('can be a bare draft, and names what publishing still needs', async () => {
    const asha = await world.join('Asha');
    const draft = await asha.call(api.createProfile, {
      body: { relation: 'self', displayName: 'Asha', gender: 'female' },
    });
    asha.profileId = draft.id;
    expect(await asha.call(api.managedProfile, at(asha))).toMatchObject({
      state: 'draft',
      birthDate: asha.birthDate,
      seeking: 'male',
      visibleDegree: 3,
      contactableDegree: 3,
    });
    expect((await edit(asha, { state: 'published' })).body.field).toBe('maritalStatus');
    expect((await edit(asha, asha.profileForm('female'))).body.state).toBe('published');
    expect((await edit(asha, { city: ' ' })).body.field).toBe('city');
  });

  it('keeps the account’s birth date, and is the only one', async () => {
    const asha = await world.join('Asha', 'female');
    expect((await edit(asha, { birthDate: bornAgo(25) })).body.field).toBe('birthDate');
    expect((await edit(asha, { relation: 'friend' })).body.field).toBe('relation');
    expect(await refusalOf(asha.attempt(api.createProfile, { body: asha.profileForm('female') }))).toBe(
      '422 profile_exists',
    );
  });

  it('follows a corrected gender in whom it seeks, unless that was chosen', async () => {
    const asha = await world.join('Asha', 'male');
    await edit(asha, { gender: 'female' });
    expect((await asha.call(api.managedProfile, at(asha))).seeking).toBe('male');
    await edit(asha, { seeking: 'anyone' });
    await edit(asha, { gender: 'other' });
    expect((await asha.call(api.managedProfile, at(asha))).seeking).toBe('anyone');
  });

  it('shows others an age, and a notice for a man under 21', async () => {
    const young = await world.join('Kabir', 'male', { birthDate: bornAgo(20) });
    const viewer = await world.join('Bhavna', 'female');
    await viewer.sync(young);
    const { body, text } = await viewer.attempt(api.profile, at(young));
    expect(body).toMatchObject({ age: 20, belowMarriageAge: true, degree: 1 });
    for (const secret of [young.birthDate, young.phone, young.hash, young.userId])
      expect(text).not.toContain(secret);
  });

  it('is hidden while paused, and ends what it was part of when removed', async () => {
    const { arjun, bhavna } = await linkedPair(world);
    await edit(bhavna, { state: 'paused' });
    expect(await refusalOf(arjun.attempt(api.profile, at(bhavna)))).toBe('404 not_found');
    await edit(bhavna, { state: 'published' });
    await arjun.call(api.sendInterest, interest(arjun, bhavna));
    await bhavna.call(api.removeProfile, at(bhavna));
    expect(await arjun.inbox('sent')).toMatchObject([{ state: 'expired', other: null }]);
    expect(await bhavna.list(api.myProfiles)).toEqual([]);
  });
});

describe('a profile for someone else', () => {
  it('needs an adult, their number and their agreement', async () => {
    const [mother, son] = [await world.join('Sunita'), world.person('Rohan')];
    const create = (fields) => mother.attempt(api.createProfile, formFor(son, 'male', fields));
    expect(await refusalOf(create({ birthDate: bornAgo(17), state: 'draft' }))).toBe('403 adults_only');
    expect((await create({ subjectHash: undefined })).body.field).toBe('subjectHash');
    expect((await create({ subjectHash: mother.hash })).body.field).toBe('subjectHash');
    expect((await create({ subjectAgreed: false })).body.field).toBe('subjectAgreed');
    expect(await refusalOf(create({ role: 'broker' }))).toBe('403 broker_mode_off');

    await publishFor(mother, son, 'male');
    expect(await refusalOf(edit(mother, { birthDate: bornAgo(17) }, son))).toBe('403 adults_only');
    expect(await refusalOf(create())).toBe('422 profile_exists');
  });

  it('sits at its creator’s place in the network, and names them', async () => {
    const [mother, viewer] = [await world.join('Sunita'), await world.join('Bhavna', 'female')];
    const son = await publishFor(mother, world.person('Rohan'), 'male', { relation: 'son' });
    await viewer.sync(mother);
    expect(await viewer.feed()).toMatchObject([
      { profileId: son.profileId, degree: 1, managedByFamily: true },
    ]);
    expect(await viewer.call(api.profile, at(son))).toMatchObject({
      managedBy: { name: 'Sunita', relation: 'son' },
      representatives: [{ name: 'Sunita', role: 'helper' }],
    });
  });

  it('lets a helper edit, but neither read nor probe the birth date, nor change privacy', async () => {
    const [son, mother] = [await world.join('Rohan', 'male'), await world.join('Sunita')];
    await mother.represent(son, 'helper');
    expect((await edit(mother, { city: 'Nashik' }, son)).ok).toBe(true);
    expect((await mother.call(api.managedProfile, at(son))).birthDate).toBeNull();
    for (const birthDate of [son.birthDate, bornAgo(30)]) {
      expect(await refusalOf(edit(mother, { birthDate }, son))).toBe('403 not_allowed');
    }
    const privacy = mother.attempt(api.updatePrivacy, { ...at(son), body: { visibleDegree: 1 } });
    expect(await refusalOf(privacy)).toBe('403 not_allowed');
  });
});

describe('the path on a profile', () => {
  it('names only the connectors who allow it', async () => {
    const [arjun, bhavna] = [await world.join('Arjun', 'male'), await world.join('Bhavna', 'female')];
    const [open, quiet] = [await world.join('Uma'), await world.join('Vikram')];
    await open.call(api.updateMe, { body: { showAsConnector: true } });
    await arjun.sync(open, quiet);
    await bhavna.sync(open, quiet);
    expect(await arjun.call(api.profile, at(bhavna))).toMatchObject({
      degree: 2,
      connectorCount: 1,
      connectors: [{ name: 'Uma', userId: open.userId }],
    });
  });
});

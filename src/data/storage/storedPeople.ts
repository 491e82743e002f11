import { z } from 'zod';
import { inviteSchema, memberSchema, type Invite, type Member } from '../../domain/records/member';
import type { Vehicle } from '../../domain/records/vehicle';
import type { AccountStorage } from './accountStorage';

const PERSON_FOLDER = 'person/';

type Person = Member | Invite;
type People = Pick<Vehicle, 'members' | 'invites'>;

/** Each member and invite once, under a number, however many vehicles they are on. */
export class StoredPeople {
  private readonly numberOfText = new Map<string, number>();
  private readonly numberOf = new WeakMap<Person, number>();
  private readonly people = new Map<number, Person>();
  private readonly unsaved = new Set<number>();
  private lastNumber = 0;

  private constructor(private readonly storage: AccountStorage) {}

  static async load(storage: AccountStorage, allKeys: readonly string[]): Promise<StoredPeople> {
    const keys = allKeys.filter((key) => key.startsWith(PERSON_FOLDER));
    const { sound, damaged } = await storage.readMany(keys, z.union([memberSchema, inviteSchema]));
    await storage.remove(damaged);
    const stored = new StoredPeople(storage);
    for (const [key, person] of sound) stored.hold(Number(key.slice(PERSON_FOLDER.length)), person);
    return stored;
  }

  numbersOf({ members, invites }: People): number[] {
    return [...members, ...invites].map(
      (person) => this.numberOf.get(person) ?? this.enter(person),
    );
  }

  /** Null if one of them is missing. */
  peopleOf(numbers: readonly number[]): People | null {
    const found: People = { members: [], invites: [] };
    for (const number of numbers) {
      const person = this.people.get(number);
      if (!person) return null;
      if ('userId' in person) found.members.push(person);
      else found.invites.push(person);
    }
    return found;
  }

  /** Call it before storing vehicles that have new numbers. False if there was no room. */
  async save(): Promise<boolean> {
    const entries = [...this.unsaved].map(
      (number) => [PERSON_FOLDER + number, this.people.get(number)] as const,
    );
    if (await this.storage.writeIfRoom(entries)) this.unsaved.clear();
    return this.unsaved.size === 0;
  }

  async keepOnlyThoseOn(vehicles: Iterable<People>): Promise<void> {
    if (this.people.size === 0) return;
    const unused = new Set(this.people.values());
    for (const { members, invites } of vehicles) {
      for (const person of [...members, ...invites]) unused.delete(person);
    }
    await this.storage.remove(
      [...unused].map((person) => PERSON_FOLDER + this.numberOf.get(person)),
    );
    for (const person of unused) {
      this.people.delete(this.numberOf.get(person)!);
      this.numberOfText.delete(JSON.stringify(person));
      this.numberOf.delete(person);
    }
  }

  private enter(given: Person): number {
    // An invite's id differs from vehicle to vehicle.
    const person = 'userId' in given ? given : { ...given, id: '' };
    const known = this.numberOfText.get(JSON.stringify(person));
    if (known) return known;
    this.hold(this.lastNumber + 1, person);
    this.unsaved.add(this.lastNumber);
    return this.lastNumber;
  }

  private hold(number: number, person: Person): void {
    this.people.set(number, person);
    this.numberOf.set(person, number);
    this.numberOfText.set(JSON.stringify(person), number);
    this.lastNumber = Math.max(this.lastNumber, number);
  }
}

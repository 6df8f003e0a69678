import type { Point, Size } from '../src/domain/geometry';
import type { ContactPhase } from '../src/domain/player/contacts';
import { computePlayerLayout } from '../src/domain/player/playerLayout';
import {
  type PlayerEvent,
  reducePlayer,
} from '../src/domain/player/playerMachine';
import {
  getNextDeadline,
  getPlayerView,
  INITIAL_PLAYER_STATE,
  type PlayerContext,
} from '../src/domain/player/playerState';
import type { PlayerEffect } from '../src/domain/player/transition';
import { type AccessSettings, DEFAULT_SETTINGS } from '../src/domain/settings';

/** Slot texts by board id, starting at `start`. A button whose text is a board id links to that board. */
type Boards = Record<string, (string | null)[]>;

const DEFAULT_BOARDS: Boards = { start: ['Juice', 'Milk', null, 'Water'] };

/** Drives the Player's state machine on a simulated clock, as its hooks do on a real one. */
export class PlayerSimulator {
  readonly spokenTexts: string[] = [];
  readonly previewedTexts: string[] = [];
  boardId = 'start';
  exitCount = 0;
  soundDurationMs = 500;
  private nowMs = 0;
  private screen: Size = { width: 390, height: 844 };
  private isActive = true;
  private state = INITIAL_PLAYER_STATE;
  private sound: { pressedMs: number; endMs: number } | null = null;
  private readonly points = new Map<number, Point>();
  private readonly access: AccessSettings;

  constructor(
    access: Partial<AccessSettings> = {},
    private readonly boards = DEFAULT_BOARDS,
  ) {
    this.access = { ...DEFAULT_SETTINGS, ...access };
    this.send({ type: 'restart' });
  }

  get view() {
    return getPlayerView(this.state, this.context);
  }

  get markedText() {
    const { markedSlot } = this.view;
    return markedSlot === undefined ? null : this.texts[markedSlot];
  }

  private get texts() {
    return this.boards[this.boardId];
  }

  private get layout() {
    return computePlayerLayout({
      ...this.access,
      screen: this.screen,
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
      layout: this.texts.length === 2 ? 2 : 4,
      hasCaptions: false,
    });
  }

  private get context(): PlayerContext {
    const { slots, exit } = this.layout;
    return {
      boardId: this.boardId,
      startBoardId: 'start',
      access: this.access,
      isActive: this.isActive,
      width: this.screen.width,
      exit,
      slots: this.texts.map((text, slotIndex) =>
        text === null
          ? null
          : {
              rect: slots[slotIndex],
              nextBoardId: text in this.boards ? text : null,
            },
      ),
    };
  }

  /** `name` is a button's text, "empty", "exit", "besideExit", "gap", "leftEdge" or "rightEdge". */
  private findPoint(name: string): Point {
    const { slots, exit } = this.layout;
    const { width, height } = this.screen;
    const namedPoints: Record<string, Point> = {
      exit: { x: exit.x + 24, y: exit.y + 24 },
      besideExit: { x: exit.x - 20, y: exit.y + 10 },
      gap: { x: slots[1].x - 12, y: slots[1].y + 50 },
      leftEdge: { x: 1, y: height / 2 },
      rightEdge: { x: width - 1, y: height / 2 },
    };
    const slot = slots[this.texts.indexOf(name === 'empty' ? null : name)];
    return namedPoints[name] ?? { x: slot.x + 50, y: slot.y + 100 };
  }

  private runEffect(effect: PlayerEffect) {
    if (effect.type === 'exit') {
      this.exitCount += 1;
    } else if (effect.type === 'openBoard') {
      this.boardId = effect.boardId;
      this.send({ type: 'restart' });
    } else if (effect.type === 'preview') {
      this.previewedTexts.push(String(this.texts[effect.slotIndex]));
    } else {
      this.spokenTexts.push(String(this.texts[effect.slotIndex]));
      this.sound = { ...effect, endMs: this.nowMs + this.soundDurationMs };
    }
  }

  private send(event: PlayerEvent) {
    const result = reducePlayer(this.state, event, this.context, this.nowMs);
    this.state = result.state;
    result.effects.forEach(effect => this.runEffect(effect));
    return this;
  }

  private sendTouch(phase: ContactPhase, id: number, point?: Point) {
    if (point === undefined) {
      return this;
    }
    this.points.set(id, point);
    if (phase === 'end' || phase === 'cancel') {
      this.points.delete(id);
    }
    return this.send({
      type: 'touch',
      phase,
      changedContacts: [{ ...point, id, timestamp: this.nowMs }],
      activeIds: [...this.points.keys()],
    });
  }

  wait(durationMs: number) {
    const endMs = this.nowMs + durationMs;
    for (;;) {
      const tickMs = getNextDeadline(this.state, this.context);
      const nextMs = Math.min(tickMs, this.sound?.endMs ?? Infinity);
      if (nextMs > endMs) {
        this.nowMs = endMs;
        return this;
      }
      this.nowMs = Math.max(this.nowMs, nextMs);
      const { sound } = this;
      if (sound?.endMs === nextMs) {
        this.sound = null;
        this.send({ type: 'soundEnd', pressedMs: sound.pressedMs });
      } else {
        this.send({ type: 'tick' });
      }
    }
  }

  down(name: string, id = 0) {
    return this.sendTouch('start', id, this.findPoint(name));
  }

  move(name: string, id = 0) {
    return this.sendTouch(
      'move',
      id,
      this.points.get(id) && this.findPoint(name),
    );
  }

  up(id = 0) {
    return this.sendTouch('end', id, this.points.get(id));
  }

  cancel(id = 0) {
    return this.sendTouch('cancel', id, this.points.get(id));
  }

  /** Lifts a contact without the platform reporting it. */
  loseContact(id = 0) {
    this.points.delete(id);
    return this;
  }

  /** Takes 50 ms. */
  tap(name: string, id = 0) {
    return this.down(name, id).wait(50).up(id);
  }

  key(character: string) {
    return this.send({ type: 'key', character });
  }

  activate(name: string) {
    const target = name === 'exit' ? name : this.texts.indexOf(name);
    return this.send({ type: 'activation', target });
  }

  rotate() {
    this.screen = { width: this.screen.height, height: this.screen.width };
    return this.send({ type: 'layoutChange' });
  }

  setActive(isActive: boolean) {
    const hasChanged = isActive !== this.isActive;
    this.isActive = isActive;
    return hasChanged ? this.send({ type: 'restart' }) : this;
  }
}

/** A row of a gesture table: its title, its input and the texts that it speaks. */
export type GestureCase = [
  string,
  (player: PlayerSimulator) => unknown,
  string[],
];

/** Declares one test for each of `cases`, on a new board with `access`. */
export function testGestures(
  access: Partial<AccessSettings>,
  cases: GestureCase[],
) {
  test.each(cases)('%s', (_title, performGesture, expectedTexts) => {
    const player = new PlayerSimulator(access);

    performGesture(player);
    player.wait(5000);

    expect(player.spokenTexts).toEqual(expectedTexts);
  });
}

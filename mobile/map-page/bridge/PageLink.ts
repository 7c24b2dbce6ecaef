import type { AppMessage, Camera, CameraCommand } from './appMessage';
import { readPageMessage, type PageMessage } from './pageMessage';
import type { Scene } from './scene';
import { SceneEncoder } from './SceneEncoder';

/** The app's end of the bridge. It holds messages back until the page is ready, and restores a page that restarts. */
export class PageLink {
  /** Null while no page is listening. */
  private encoder: SceneEncoder | null = null;
  private post: (text: string) => void = () => {};
  private waiting: CameraCommand[] = [];

  constructor(
    private scene: Scene,
    private camera: Camera | null,
  ) {}

  show(scene: Scene): void {
    this.scene = scene;
    const change = this.encoder?.encode(scene);
    if (change) this.send({ type: 'scene', change });
  }

  move(command: CameraCommand): void {
    if (this.encoder) this.send({ type: 'camera', command });
    else this.waiting = command.kind === 'keepInSight' ? [...this.waiting.slice(0, 1), command] : [command];
  }

  /** The page is gone; another will say when it is ready. */
  disconnect(): void {
    this.encoder = null;
  }

  /** Takes what the page sent, with the way to answer it. Null for anything that is not a page message. */
  receive(text: unknown, post: (text: string) => void): PageMessage | null {
    const message = readPageMessage(text);
    if (message?.type === 'ready') this.start(post);
    if (message?.type === 'camera') {
      const { lat, lon, zoom } = message.view;
      this.camera = { lat, lon, zoom };
    }
    return message;
  }

  private start(post: (text: string) => void): void {
    this.post = post;
    this.encoder = new SceneEncoder();
    const change = this.encoder.encode(this.scene);
    if (change) this.send({ type: 'start', camera: this.camera, change });
    for (const command of this.waiting.splice(0)) this.move(command);
  }

  private send(message: AppMessage): void {
    this.post(JSON.stringify(message));
  }
}

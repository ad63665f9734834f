import type { Cleanup } from "./cleanup";

export type Presenter<Request> = (request: Request) => void;

/** The mounted hosts of one kind, such as dialog hosts. The last one registered belongs to the topmost layer. */
export class PresenterStack<Request> {
  private presenters: Presenter<Request>[] = [];

  readonly registerPresenter = (presenter: Presenter<Request>): Cleanup => {
    this.presenters = [...this.presenters, presenter];
    return () => {
      this.presenters = this.presenters.filter((candidate) => candidate !== presenter);
    };
  };

  getTopPresenter(): Presenter<Request> | undefined {
    return this.presenters.at(-1);
  }
}

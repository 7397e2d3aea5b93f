import type {
  AnalysisRequest,
  AnalysisResult,
  Board,
  Credentials,
  GuestSession,
  MapCode,
  Point,
  Quota,
  SavedCode,
  ScanJob,
  Session,
} from "@island/shared";

export interface Account extends Session {
  email: string;
  /** A deletion was sent and has had no answer. */
  deleting?: boolean;
}

export interface Sessions {
  guest: GuestSession | null;
  account: Account | null;
  /** Why the account has gone, until the player has been told. */
  ended: { cause: "deleted" | "revoked"; email?: string } | null;
}

/** Where an API keeps who is signed in. */
export interface SessionKeeper {
  getState(): Sessions;
  setState(change: Partial<Sessions>): void;
}

export interface ScanUpload {
  /** A Blob on the web; on a phone, a file that the network layer streams from its address. */
  image: Blob | { uri: string; name: string; type: string };
  corners: Point[];
  idempotencyKey: string;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** All that the app asks of its server. Calls reject with an `ApiError` or a `ConnectionError`. */
export interface IslandApi {
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Ends a token that the phone has stopped using. */
  signOut(token: string): Promise<void>;
  deleteAccount(): Promise<void>;
  quota(): Promise<Quota>;
  analyse(request: AnalysisRequest, signal?: AbortSignal): Promise<AnalysisResult>;
  saveCode(board: Board): Promise<SavedCode>;
  openCode(code: string): Promise<Board>;
  /** One page of them. `before` is the `nextCodesCursor` of the page before. */
  myCodes(before?: string): Promise<MapCode[]>;
  deleteCode(code: string): Promise<void>;
  uploadScan(upload: ScanUpload): Promise<ScanJob>;
  readScan(id: string): Promise<ScanJob>;
  /** With a token, it is sent as that account, which may have signed out since. */
  confirmScan(id: string, board: Board, token?: string): Promise<Board>;
}

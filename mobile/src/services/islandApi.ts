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

export interface Sessions {
  guest: GuestSession | null;
  account: (Session & { email: string }) | null;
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
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  quota(): Promise<Quota>;
  analyse(request: AnalysisRequest, signal?: AbortSignal): Promise<AnalysisResult>;
  saveCode(board: Board): Promise<SavedCode>;
  openCode(code: string): Promise<Board>;
  myCodes(): Promise<MapCode[]>;
  deleteCode(code: string): Promise<void>;
  uploadScan(upload: ScanUpload): Promise<ScanJob>;
  readScan(id: string): Promise<ScanJob>;
  confirmScan(id: string, board: Board): Promise<Board>;
}

import { baseApi as api } from "./baseApi";
export const addTagTypes = ["billing", "health"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getEntitlement: build.query<
        GetEntitlementApiResponse,
        GetEntitlementApiArg
      >({
        query: () => ({ url: `/entitlement` }),
        providesTags: ["billing"],
      }),
      verifyPurchase: build.mutation<
        VerifyPurchaseApiResponse,
        VerifyPurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/purchases/verify`,
          method: "POST",
          body: queryArg.purchaseReceipt,
        }),
        invalidatesTags: ["billing"],
      }),
      getPrefectureChoice: build.query<
        GetPrefectureChoiceApiResponse,
        GetPrefectureChoiceApiArg
      >({
        query: () => ({ url: `/prefecture-choice` }),
        providesTags: ["billing"],
      }),
      setPrefectureChoice: build.mutation<
        SetPrefectureChoiceApiResponse,
        SetPrefectureChoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/prefecture-choice`,
          method: "PUT",
          body: queryArg.prefectureChoiceUpdate,
        }),
        invalidatesTags: ["billing"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetEntitlementApiResponse =
  /** status 200 Successful Response */ Entitlement | null;
export type GetEntitlementApiArg = void;
export type VerifyPurchaseApiResponse =
  /** status 200 Successful Response */ Entitlement | null;
export type VerifyPurchaseApiArg = {
  purchaseReceipt: PurchaseReceipt;
};
export type GetPrefectureChoiceApiResponse =
  /** status 200 Successful Response */ PrefectureChoice;
export type GetPrefectureChoiceApiArg = void;
export type SetPrefectureChoiceApiResponse =
  /** status 200 Successful Response */ PrefectureChoice;
export type SetPrefectureChoiceApiArg = {
  prefectureChoiceUpdate: PrefectureChoiceUpdate;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type Scope = "prefecture" | "all";
export type EntitlementStatus = "active" | "expired" | "revoked";
export type EntitlementSource = "apple" | "google" | "grant";
export type Store = "apple" | "google";
export type StoreSubscription = {
  store: Store;
  scope: Scope;
};
export type Entitlement = {
  scope: Scope;
  /** Empty for the all scope, and for a paid plan whose prefecture is not chosen */
  prefectureCodes: number[];
  status: EntitlementStatus;
  expiresAt: string;
  source: EntitlementSource;
  /** The active store subscription, even when a grant outranks it */
  subscription: StoreSubscription | null;
};
export type FieldError = {
  /** Dotted path of the parameter or body field */
  field: string;
  code: string;
  message: string;
};
export type ErrorBody = {
  /** Stable identifier that the app translates */
  code: string;
  /** English text for developers */
  message: string;
  fieldErrors?: FieldError[] | null;
};
export type PurchaseReceipt = {
  store: Store;
  /** Apple's signed transaction or Google's purchase token */
  receipt: string;
};
export type PrefectureChoice = {
  prefectureCode: number | null;
  /** Null while the prefecture can be changed */
  lockedUntil: string | null;
};
export type PrefectureChoiceUpdate = {
  prefectureCode: number;
};
export type Health = {
  status: "ok";
};
export const {
  useGetEntitlementQuery,
  useVerifyPurchaseMutation,
  useGetPrefectureChoiceQuery,
  useSetPrefectureChoiceMutation,
  useGetHealthQuery,
} = injectedRtkApi;

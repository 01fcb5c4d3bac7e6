import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'weather',
  'simulations',
  'billing',
  'account',
  'usage',
  'health',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listStations: build.query<ListStationsApiResponse, ListStationsApiArg>({
        query: () => ({ url: `/stations` }),
        providesTags: ['weather'],
      }),
      getObservations: build.query<GetObservationsApiResponse, GetObservationsApiArg>({
        query: (queryArg) => ({
          url: `/observations`,
          params: {
            stationId: queryArg.stationId,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['weather'],
      }),
      getMeanHistory: build.query<GetMeanHistoryApiResponse, GetMeanHistoryApiArg>({
        query: (queryArg) => ({
          url: `/observations/means`,
          params: {
            stationId: queryArg.stationId,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['weather'],
      }),
      getNormals: build.query<GetNormalsApiResponse, GetNormalsApiArg>({
        query: (queryArg) => ({
          url: `/normals`,
          params: {
            stationId: queryArg.stationId,
          },
        }),
        providesTags: ['weather'],
      }),
      listSimulations: build.query<ListSimulationsApiResponse, ListSimulationsApiArg>({
        query: () => ({ url: `/simulations` }),
        providesTags: ['simulations'],
      }),
      createSimulation: build.mutation<CreateSimulationApiResponse, CreateSimulationApiArg>({
        query: (queryArg) => ({
          url: `/simulations`,
          method: 'POST',
          body: queryArg.simulationCreate,
        }),
        invalidatesTags: ['simulations'],
      }),
      updateSimulation: build.mutation<UpdateSimulationApiResponse, UpdateSimulationApiArg>({
        query: (queryArg) => ({
          url: `/simulations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.simulationUpdate,
        }),
        invalidatesTags: ['simulations'],
      }),
      deleteSimulation: build.mutation<DeleteSimulationApiResponse, DeleteSimulationApiArg>({
        query: (queryArg) => ({
          url: `/simulations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['simulations'],
      }),
      getEntitlement: build.query<GetEntitlementApiResponse, GetEntitlementApiArg>({
        query: () => ({ url: `/entitlement` }),
        providesTags: ['billing'],
      }),
      verifyPurchase: build.mutation<VerifyPurchaseApiResponse, VerifyPurchaseApiArg>({
        query: (queryArg) => ({
          url: `/purchases/verify`,
          method: 'POST',
          body: queryArg.purchaseReceipt,
        }),
        invalidatesTags: ['billing'],
      }),
      getPrefectureChoice: build.query<GetPrefectureChoiceApiResponse, GetPrefectureChoiceApiArg>({
        query: () => ({ url: `/prefecture-choice` }),
        providesTags: ['billing'],
      }),
      setPrefectureChoice: build.mutation<
        SetPrefectureChoiceApiResponse,
        SetPrefectureChoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/prefecture-choice`,
          method: 'PUT',
          body: queryArg.prefectureChoiceUpdate,
        }),
        invalidatesTags: ['billing'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ['account'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/signin`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ['account'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: 'POST' }),
        invalidatesTags: ['account'],
      }),
      resendConfirmation: build.mutation<ResendConfirmationApiResponse, ResendConfirmationApiArg>({
        query: () => ({ url: `/auth/confirmation-mail`, method: 'POST' }),
        invalidatesTags: ['account'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: 'POST',
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ['account'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['account'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/account`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({ url: `/account`, method: 'PATCH', body: queryArg.accountUpdate }),
        invalidatesTags: ['account'],
      }),
      createEvents: build.mutation<CreateEventsApiResponse, CreateEventsApiArg>({
        query: (queryArg) => ({ url: `/events`, method: 'POST', body: queryArg.usageEventBatch }),
        invalidatesTags: ['usage'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListStationsApiResponse = /** status 200 Successful Response */ StationCatalog;
export type ListStationsApiArg = void;
export type GetObservationsApiResponse = /** status 200 Successful Response */ ObservationSeries;
export type GetObservationsApiArg = {
  stationId: string;
  from: string;
  to: string;
};
export type GetMeanHistoryApiResponse = /** status 200 Successful Response */ MeanSeries;
export type GetMeanHistoryApiArg = {
  stationId: string;
  from: string;
  to: string;
};
export type GetNormalsApiResponse = /** status 200 Successful Response */ NormalSeries;
export type GetNormalsApiArg = {
  stationId: string;
};
export type ListSimulationsApiResponse = /** status 200 Successful Response */ Simulation[];
export type ListSimulationsApiArg = void;
export type CreateSimulationApiResponse =
  | /** status 200 The id was already stored */ Simulation
  | /** status 201 Successful Response */ Simulation;
export type CreateSimulationApiArg = {
  simulationCreate: SimulationCreate;
};
export type UpdateSimulationApiResponse = /** status 200 Successful Response */ Simulation;
export type UpdateSimulationApiArg = {
  id: string;
  simulationUpdate: SimulationUpdate;
};
export type DeleteSimulationApiResponse = unknown;
export type DeleteSimulationApiArg = {
  id: string;
};
export type GetEntitlementApiResponse = /** status 200 Successful Response */ Entitlement | null;
export type GetEntitlementApiArg = void;
export type VerifyPurchaseApiResponse = /** status 200 Successful Response */ Entitlement | null;
export type VerifyPurchaseApiArg = {
  purchaseReceipt: PurchaseReceipt;
};
export type GetPrefectureChoiceApiResponse = /** status 200 Successful Response */ PrefectureChoice;
export type GetPrefectureChoiceApiArg = void;
export type SetPrefectureChoiceApiResponse = /** status 200 Successful Response */ PrefectureChoice;
export type SetPrefectureChoiceApiArg = {
  prefectureChoiceUpdate: PrefectureChoiceUpdate;
};
export type SignUpApiResponse = /** status 201 Successful Response */ AuthSession;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type SignInApiResponse = /** status 200 Successful Response */ AuthSession;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ResendConfirmationApiResponse = unknown;
export type ResendConfirmationApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type GetAccountApiResponse = /** status 200 Successful Response */ UserProfile;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ UserProfile;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type CreateEventsApiResponse = unknown;
export type CreateEventsApiArg = {
  usageEventBatch: UsageEventBatch;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type Region = {
  id: string;
  prefectureCode: number;
  name: string;
  nameEn: string;
  order: number;
};
export type Station = {
  id: string;
  regionId: string;
  prefectureCode: number;
  name: string;
  nameKana: string;
  nameEn: string;
  lat: number;
  lon: number;
  elevationM: number;
  hasSunshine: boolean;
  isTrial: boolean;
  firstObservationDate: string | null;
  lastObservationDate: string | null;
};
export type StationCatalog = {
  regions: Region[];
  stations: Station[];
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
export type ObservationSeries = {
  stationId: string;
  startDate: string;
  meanC: (number | null)[];
  maxC: (number | null)[];
  minC: (number | null)[];
  precipMm: (number | null)[];
  sunshineH: (number | null)[];
};
export type MeanSeries = {
  stationId: string;
  startDate: string;
  meanC: (number | null)[];
};
export type NormalSeries = {
  stationId: string;
  monthDay: string[];
  meanC: number[];
  maxC: (number | null)[];
  minC: (number | null)[];
  precipMm: (number | null)[];
  sunshineH: (number | null)[];
};
export type Simulation = {
  name: string;
  stationId: string;
  pattern: 1 | 2 | 3;
  startDate: string | null;
  endDate: string | null;
  targetCD: number | null;
  baseC: number | null;
  referenceToday: string;
  resultStart: string;
  resultEnd: string | null;
  resultTotal: number;
  status: 'reached' | 'notReached';
  isReferenceDateFixed: boolean;
  baseMethod: 'threshold' | 'subtract';
  upperCutoffC: number | null;
  fieldOffsetC: number;
  forecastOffsetC: number;
  secondTargetCD: number | null;
  presetId: string | null;
  reminderDaysBefore: number | null;
  id: string;
  userId: string;
  createdAt: string;
  updatedAt: string;
};
export type SimulationCreate = {
  name: string;
  stationId: string;
  pattern: 1 | 2 | 3;
  startDate?: string | null;
  endDate?: string | null;
  targetCD?: number | null;
  baseC?: number | null;
  referenceToday: string;
  resultStart: string;
  resultEnd?: string | null;
  resultTotal: number;
  status: 'reached' | 'notReached';
  isReferenceDateFixed?: boolean;
  baseMethod?: 'threshold' | 'subtract';
  upperCutoffC?: number | null;
  fieldOffsetC?: number;
  forecastOffsetC?: number;
  secondTargetCD?: number | null;
  presetId?: string | null;
  reminderDaysBefore?: number | null;
  id: string;
  createdAt?: string | null;
};
export type SimulationUpdate = {
  name?: string | null;
  stationId?: string | null;
  pattern?: (1 | 2 | 3) | null;
  startDate?: string | null;
  endDate?: string | null;
  targetCD?: number | null;
  baseC?: number | null;
  referenceToday?: string | null;
  resultStart?: string | null;
  resultEnd?: string | null;
  resultTotal?: number | null;
  status?: ('reached' | 'notReached') | null;
  isReferenceDateFixed?: boolean | null;
  baseMethod?: ('threshold' | 'subtract') | null;
  upperCutoffC?: number | null;
  fieldOffsetC?: number | null;
  forecastOffsetC?: number | null;
  secondTargetCD?: number | null;
  presetId?: string | null;
  reminderDaysBefore?: number | null;
};
export type Scope = 'prefecture' | 'all';
export type EntitlementStatus = 'active' | 'expired' | 'revoked';
export type EntitlementSource = 'apple' | 'google' | 'grant';
export type Store = 'apple' | 'google';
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
export type Language = 'ja' | 'en';
export type UserProfile = {
  userId: string;
  email: string;
  createdAt: string;
  lastStationId: string | null;
  language: Language;
  isEmailConfirmed: boolean;
};
export type AuthSession = {
  token: string;
  user: UserProfile;
};
export type SignUpRequest = {
  password: string;
  email: string;
  language?: Language;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type PasswordResetRequest = {
  email: string;
  /** Defaults to the account's */
  language?: Language | null;
};
export type AccountUpdate = {
  lastStationId?: string | null;
  language?: Language;
};
export type UsageEventProps = {
  dataType?: ('mean' | 'maxMin' | 'precipitation' | 'sunshine') | null;
  pattern?: (1 | 2 | 3) | null;
  source?: ('search' | 'simulation' | 'savedList') | null;
  planId?: ('prefecture' | 'all') | null;
  outcome?: ('purchased' | 'pending' | 'cancelled' | 'failed') | null;
};
export type UsageEvent = {
  /** Made by the client, so that a repeated batch is stored once */
  id: string;
  name:
    | 'trial_started'
    | 'signed_up'
    | 'signed_in'
    | 'station_selected'
    | 'weather_searched'
    | 'simulation_run'
    | 'simulation_saved'
    | 'preset_selected'
    | 'reminder_enabled'
    | 'csv_exported'
    | 'plans_viewed'
    | 'purchase_finished'
    | 'purchases_restored';
  at: string;
  props?: UsageEventProps;
};
export type UsageEventBatch = {
  events: UsageEvent[];
};
export type Health = {
  status: 'ok';
};
export const {
  useListStationsQuery,
  useGetObservationsQuery,
  useGetMeanHistoryQuery,
  useGetNormalsQuery,
  useListSimulationsQuery,
  useCreateSimulationMutation,
  useUpdateSimulationMutation,
  useDeleteSimulationMutation,
  useGetEntitlementQuery,
  useVerifyPurchaseMutation,
  useGetPrefectureChoiceQuery,
  useSetPrefectureChoiceMutation,
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useResendConfirmationMutation,
  useRequestPasswordResetMutation,
  useGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useCreateEventsMutation,
  useGetHealthQuery,
} = injectedRtkApi;

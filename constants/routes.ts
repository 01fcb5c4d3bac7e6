/** Every screen and its parameters. */
export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  PasswordReset: undefined;
  Home: undefined;
  /** selectedStationId is the station to mark, when it differs from the current one. */
  StationPicker: { selectedStationId?: string } | undefined;
  RegionStations: { regionId: string; selectedStationId?: string };
  Search: undefined;
  SimulatorSetup: undefined;
  SimulatorResults: undefined;
  SimulationDetail: { simulationId: string };
  /** stationId is the locked station that the user asked for. */
  Plans: { stationId?: string } | undefined;
  Account: undefined;
  CalculationGuide: undefined;
  Licenses: undefined;
};

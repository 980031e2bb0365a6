export type SetupRoutes = {
  Join: undefined;
  NewBusiness: undefined;
  NewLocation: undefined;
  LocationSettings: undefined;
};

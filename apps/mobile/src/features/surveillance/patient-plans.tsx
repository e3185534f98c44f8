/** The patient's Plans sub-tab: a stack of cards that does not scroll by itself. */
export function PatientPlans(_props: { patientId: string }) {
  return null;
}

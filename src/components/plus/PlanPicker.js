import { useState } from 'react';
import { PLAN_NAMES } from '../../domain/plus/entitlement.js';
import { useRequest } from '../../hooks/useRequest';
import { useTask } from '../../hooks/useTask';
import { getBilling } from '../../store/plus/api';
import { purchasePlan, restorePurchases } from '../../store/plus/purchases';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Options } from '../common/Options';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { RequestNotice } from './RequestNotice';

const PERIODS = { monthly: 'a month', yearly: 'a year' };

const fetchPlans = () => getBilling().getPlans();

const StorePlans = () => {
  const request = useRequest(fetchPlans);
  const [selectedPlan, setSelectedPlan] = useState(null);
  const [buyPlan, isBuying] = useTask(purchasePlan);
  const [restorePlan, isRestoring] = useTask(restorePurchases);
  const plans = request.data;
  if (!plans)
    return request.error ? <RequestNotice request={request} /> : <Skeleton rows={2} height={52} />;

  const plan = selectedPlan ?? plans[0].plan;
  const options = plans.map((offer) => ({
    value: offer.plan,
    label: `${PLAN_NAMES[offer.plan]}\n${offer.price} ${PERIODS[offer.plan]}`,
  }));
  return (
    <>
      <Options
        name="Plan"
        minWidth={130}
        options={options}
        value={plan}
        onChange={setSelectedPlan}
        hint="It renews until you cancel it in the store."
      />
      <Button
        label="Subscribe"
        busy={isBuying}
        disabled={isRestoring}
        onPress={() => buyPlan(plan)}
      />
      <Button
        variant="plain"
        small
        label="Restore purchases"
        busy={isRestoring}
        disabled={isBuying}
        onPress={restorePlan}
      />
    </>
  );
};

export const PlanPicker = () => (
  <Section title="Choose a plan">
    {getBilling() ? <StorePlans /> : <Notice text="Purchases aren’t available in this build." />}
  </Section>
);

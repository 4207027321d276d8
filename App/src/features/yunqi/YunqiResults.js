import { useMemo, useState } from 'react';
import { calculateYunqiYear, getDisplayedYears, isInPeriod } from '../../domain/yunqi';
import { DerivationView } from './derivation/DerivationView';
import { SixtyYearsView } from './sixty-years/SixtyYearsView';
import { TimeZoneNote } from './TimeZoneNote';
import { TransitionNotice } from './year/TransitionNotice';
import { YearCards } from './year/YearCards';
import { YearView } from './year/YearView';

/** The body of the screen for a valid date. `view` is 'year', 'derivation' or 'sixtyYears'. */
export function YunqiResults({ view, query, options, onChangeView, onChangeDate }) {
  // The year in effect is open until the user opens the other card for this date.
  const [openedCard, setOpenedCard] = useState(null);
  if (openedCard && openedCard.date !== query.date) setOpenedCard(null);
  const results = getDisplayedYears(query.date, options).map((year) =>
    calculateYunqiYear(year, options),
  );
  const { year: openYear } =
    results.find(({ year }) => year === openedCard?.year) ??
    results.find((result) => isInPeriod(result, query));
  // The wheel redraws its rings whenever this object changes.
  const openResult = useMemo(() => calculateYunqiYear(openYear, options), [openYear, options]);

  function openCycleYear(year) {
    onChangeDate(calculateYunqiYear(year, options).spanStart);
    onChangeView('year');
  }

  if (view === 'sixtyYears') {
    return <SixtyYearsView key={openYear} openYear={openYear} onOpenYear={openCycleYear} />;
  }

  return (
    <>
      <YearCards
        results={results}
        query={query}
        openYear={openYear}
        onOpenYear={(year) => setOpenedCard({ date: query.date, year })}
      />
      <TransitionNotice results={results} date={query.date} />
      {view === 'derivation' ? (
        <>
          <DerivationView result={openResult} options={options} />
          <TimeZoneNote date={query.date} options={options} />
        </>
      ) : (
        <YearView
          result={openResult}
          options={options}
          query={query}
          onChangeDate={onChangeDate}
          onShowDerivation={() => onChangeView('derivation')}
        />
      )}
    </>
  );
}

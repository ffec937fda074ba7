import {
  getSkipReasons,
  listDraftItems,
  listDraftStopNames,
  listDraftStops,
  listRowIssues,
  reviewContent,
  reviewLines,
} from '@test/support/route-sheet-reading';

describe('grouping', () => {
  it('joins the rows of one stop that are not adjacent', async () => {
    const review = await reviewLines('Stop,Cargo', 'Café,Oil', 'Inn,Ice', 'CAFE,Cups');

    expect(listDraftStops(review)).toMatchObject([
      { name: 'Café', items: [{ label: 'Oil' }, { label: 'Cups' }] },
      { name: 'Inn' },
    ]);
  });

  it('makes a second visit of another stop order value', async () => {
    const review = await reviewLines('Seq,Stop', '3,Cafe', '2,Inn', '1,Cafe');

    expect(listDraftStopNames(review)).toEqual(['Cafe', 'Inn', 'Cafe']);
  });

  it('puts a stop without an order value after the numbered ones', async () => {
    const review = await reviewLines('Seq,Stop', ',Cafe', 'Stop 2,Inn', '1st,Loft');

    expect(listDraftStopNames(review)).toEqual(['Loft', 'Inn', 'Cafe']);
  });

  it('warns when different stops share an order value', async () => {
    const review = await reviewLines('Seq,Stop', '1,Cafe', '2,Inn', '1,Loft');

    expect(review.warnings).toEqual([{ kind: 'shared-stop-order', stopOrder: 1 }]);
  });

  it('joins a row that repeats the name without the address', async () => {
    const review = await reviewLines('Stop,Address,Cargo', 'Cafe,1 Slip Lane,Oil', 'Cafe,,Ice');

    expect(listDraftStopNames(review)).toEqual(['Cafe']);
  });

  it('keeps each different note of a stop once', async () => {
    const review = await reviewLines('Stop,Notes', 'Cafe,Ring', 'Cafe,Ring', 'Cafe,Side door');

    expect(listDraftStops(review)).toMatchObject([{ notes: 'Ring\nSide door' }]);
  });

  it('does not repeat a town that the address already has', async () => {
    const review = await reviewLines(
      'Address,City',
      '"7 Pier Road, Eastport",Eastport',
      '2 Eastport Road,Eastport',
    );

    expect(listDraftStops(review).map((stop) => stop.address)).toEqual([
      '7 Pier Road, Eastport',
      '2 Eastport Road, Eastport',
    ]);
  });
});

describe('a row with empty stop cells', () => {
  it('is invalid when it belongs to another order', async () => {
    const review = await reviewLines('Order no,Stop,Cargo', 'N1,Cafe,Oil', 'N2,,Ice');

    expect(listRowIssues(review)).toMatchObject([{ rowNumber: 3, field: 'stopName' }]);
  });

  it('continues the stop above when only its parcel number differs', async () => {
    const review = await reviewLines('Stop,Parcel no', 'Cafe,P1', ',P2');

    expect(listDraftStops(review)).toMatchObject([{ items: [{ label: 'P1' }, { label: 'P2' }] }]);
  });

  it('does not continue across a pickup', async () => {
    const review = await reviewLines(
      'Type,Stop,Cargo',
      'delivery,Cafe,Oil',
      'pickup,Inn,Kegs',
      ',,Crates',
    );

    expect(listRowIssues(review)).toMatchObject([{ rowNumber: 4, message: 'A stop is required' }]);
  });
});

describe('vehicles', () => {
  it.each([
    [
      'fills down a vehicle that is named once',
      ['Vehicle,Stop', 'V1,A', ',B', 'V2,C', ',D'],
      ['V1', 'V2'],
    ],
    ['keeps unassigned stops apart', ['Vehicle,Stop', 'V1,A', 'V1,B', ',C'], ['V1', null]],
    [
      'separates the trips of one vehicle',
      ['Vehicle,Trip,Stop', 'V1,1,A', 'V1,2,B'],
      ['V1 · 1', 'V1 · 2'],
    ],
  ])('%s', async (_name, lines, expectedVehicles) => {
    const { drafts } = await reviewLines(...lines);

    expect(drafts.map((draft) => draft.vehicle)).toEqual(expectedVehicles);
  });
});

describe('skipped rows', () => {
  const HEADER = 'Stop,Address,Cargo,kg';
  const DELIVERIES = ['Cafe,1 Slip Lane,Oil,10', 'Inn,2 Quay Street,Ice,5'];

  it.each([
    ['Grand total:,,,15', 'total'],
    [',,Summe,15', 'total'],
    ['Total,,2 items,15', 'total'],
    ['Inn Total,,,5', 'total'],
    [',,,15', 'total'],
    ['Harbour Depot,1 Ferry Way,,', 'depot'],
    [HEADER, 'header'],
  ])('skips "%s" as %s', async (line, expectedReason) => {
    const review = await reviewLines(HEADER, ...DELIVERIES, line);

    expect(getSkipReasons(review)).toEqual({ 4: expectedReason });
  });

  it.each([
    'Total,9 Ring Road,Oil,15',
    'Total Fitness,,Mats,15',
    'Warehouse,3 Dock Road,Oil,15',
    'Home Depot,4 Retail Park,,',
    'Loft,,,',
  ])('reads "%s" as a stop', async (line) => {
    const review = await reviewLines(HEADER, ...DELIVERIES, line);

    expect(listDraftStops(review)).toHaveLength(3);
  });

  it('skips a footer below an empty row', async () => {
    const review = await reviewLines(HEADER, ...DELIVERIES, '', 'Printed on Friday');

    expect(getSkipReasons(review)).toEqual({ 5: 'text' });
  });

  it('skips stop 0 and the return to it', async () => {
    const review = await reviewLines(
      'Seq,Address',
      '0,1 Ferry Way',
      '1,7 Pier Road',
      '2,1 Ferry Way',
    );

    expect(getSkipReasons(review)).toEqual({ 2: 'depot', 4: 'depot' });
  });

  it('skips the rows that a depot column marks', async () => {
    const review = await reviewLines('address,is_depot', '7 Pier Road,0', '1 Ferry Way,1');

    expect(getSkipReasons(review)).toEqual({ 3: 'depot' });
  });

  it('imports a skipped row that the user includes', async () => {
    const review = await reviewContent('Stop\nDepot\nCafe', {
      rowEdits: [[2, { action: 'include' }]],
    });

    expect(listDraftStopNames(review)).toEqual(['Depot', 'Cafe']);
  });
});

describe('an unquoted comma', () => {
  it('is reported where it shifts later columns', async () => {
    const review = await reviewLines(
      'Stop,Address,Cargo',
      'Cafe,1 Slip Lane, Eastport,Oil',
      'Inn,2 Quay Street,Ice',
    );

    expect(listRowIssues(review)).toMatchObject([{ rowNumber: 2, field: null }]);
    expect(listDraftItems(review)).toMatchObject([{ label: 'Ice' }]);
  });

  it('stays in an address that is the last column', async () => {
    const review = await reviewLines('Stop,Address', 'Cafe,1 Slip Lane, Eastport');

    expect(listDraftStops(review)).toMatchObject([{ address: '1 Slip Lane, Eastport' }]);
  });
});

import { assignColumns, NO_CHOICES } from '@/domain/route-sheet/sheet-choices';
import type { SheetReview } from '@/domain/route-sheet/sheet-review';
import { reviewContent, reviewLines } from '@test/support/route-sheet-reading';

/** Returns the headers of each mapped field, joined with "+". */
function getMappedHeaders({ layout }: SheetReview) {
  const mappedFields = Object.entries(layout.mapping).filter(([, columns]) => columns.length > 0);
  return Object.fromEntries(
    mappedFields.map(([field, columns]) => [field, columns.map(({ title }) => title).join('+')]),
  );
}

it.each([
  {
    source: 'a route planner',
    header: 'Driver Name,Stop Number,Visit Name,Address,Arrive at,Load,Phone,Notes',
    row: 'Ana,1,Net Loft,7 Pier Road,08:10,4,555,Side door',
    expected: {
      vehicle: 'Driver Name',
      stopOrder: 'Stop Number',
      stopName: 'Visit Name',
      address: 'Address',
      quantity: 'Load',
      notes: 'Notes',
    },
  },
  {
    source: 'a dispatch system',
    header: 'Recipient_Name,Address_Line1,Address_Line2,City/Town,State/Province,Task_Details',
    row: 'Net Loft,7 Pier Road,Unit 2,Eastport,ME,Side door',
    expected: {
      stopName: 'Recipient_Name',
      address: 'Address_Line1+Address_Line2+City/Town+State/Province',
      notes: 'Task_Details',
    },
  },
  {
    source: 'a proof-of-delivery system',
    header: 'D.O. No.,Address,Deliver to / Collect from,Assign to,Item Description,Qty',
    row: 'DO-1,7 Pier Road,Net Loft,Van 1,Oil,2',
    expected: {
      reference: 'D.O. No.',
      address: 'Address',
      stopName: 'Deliver to / Collect from',
      vehicle: 'Assign to',
      label: 'Item Description',
      quantity: 'Qty',
    },
  },
  {
    source: 'a shop that calls its order number "Name"',
    header:
      'Name,Total,Lineitem quantity,Lineitem name,Billing Name,Shipping Name,Shipping Address1,Shipping Company',
    row: '#1001,20,2,Lamp,Head Office,Studio North,3 Kiln Yard,North Ltd',
    expected: {
      reference: 'Name',
      quantity: 'Lineitem quantity',
      label: 'Lineitem name',
      stopName: 'Shipping Name',
      address: 'Shipping Address1',
    },
  },
  {
    source: 'a shop that names the party in brackets',
    header:
      'First Name (Billing),City (Billing),First Name (Shipping),Last Name (Shipping),Address 1&2 (Shipping),City (Shipping)',
    row: 'A,Westport,B,C,3 Kiln Yard,Eastport',
    expected: {
      stopName: 'First Name (Shipping)+Last Name (Shipping)',
      address: 'Address 1&2 (Shipping)+City (Shipping)',
    },
  },
  {
    source: 'a marketplace',
    header: 'order-id,buyer-name,product-name,quantity-purchased,recipient-name,ship-address-1',
    row: '302-1,Head Office,Lamp,2,Studio North,3 Kiln Yard',
    expected: {
      reference: 'order-id',
      label: 'product-name',
      quantity: 'quantity-purchased',
      stopName: 'recipient-name',
      address: 'ship-address-1',
    },
  },
  {
    source: 'a picking list',
    header: 'Position,Customer No,Customer Name,Location,Item,Description,Net Weight,Gross Weight',
    row: '1,4711,Net Loft,A-01-03,10442,Oil,9,10',
    expected: {
      stopName: 'Customer Name',
      reference: 'Item',
      label: 'Description',
      weight: 'Gross Weight',
    },
  },
  {
    source: 'a planner that calls a stop "Location"',
    header: 'Location,Location ID,Address',
    row: 'Net Loft,L1,7 Pier Road',
    expected: { stopName: 'Location', address: 'Address' },
  },
  {
    source: 'a load planning list',
    header: 'name,length,priority,stop',
    row: 'Crate,120,High,2',
    expected: { label: 'name', length: 'length', stopOrder: 'stop' },
  },
  {
    source: 'a routing data set',
    header: 'CUST NO.,XCOORD.,YCOORD.,DEMAND,READY TIME',
    row: '2,45,68,10,912',
    expected: { stopName: 'CUST NO.', quantity: 'DEMAND' },
  },
  {
    source: 'a database with joined words',
    header: 'ORDERNUMBER,SHIPNAME,SHIPADDRESS,ProductName,unitweightkg',
    row: '10248,Net Loft,7 Pier Road,Oil,2',
    expected: {
      reference: 'ORDERNUMBER',
      stopName: 'SHIPNAME',
      address: 'SHIPADDRESS',
      label: 'ProductName',
      weight: 'unitweightkg',
    },
  },
  {
    source: 'a German sheet',
    header: 'Empfänger;Rechnungsadresse;Lieferadresse;Artikelbezeichnung;Stückgewicht;Maße',
    row: 'Bäckerei;Amtsweg 1;Lindenweg 4;Mehl;25;60 x 40 x 15',
    expected: {
      stopName: 'Empfänger',
      address: 'Lieferadresse',
      label: 'Artikelbezeichnung',
      weight: 'Stückgewicht',
      dimensions: 'Maße',
    },
  },
  {
    source: 'a French sheet',
    header: 'N° de commande;Nom du client;Adresse de livraison;Code postal;Nombre de colis',
    row: 'C-1;Boulangerie;4 rue du Port;29200;3',
    expected: {
      reference: 'N° de commande',
      stopName: 'Nom du client',
      address: 'Adresse de livraison+Code postal',
      quantity: 'Nombre de colis',
    },
  },
  {
    source: 'a Spanish sheet',
    header: 'Vehículo;Cliente;Dirección de recogida;Dirección de entrega;Bultos;Frágil',
    row: 'F1;Panadería;Calle Uno 1;Calle Mayor 4;3;sí',
    expected: {
      vehicle: 'Vehículo',
      stopName: 'Cliente',
      address: 'Dirección de entrega',
      quantity: 'Bultos',
      fragile: 'Frágil',
    },
  },
  {
    source: 'a Portuguese sheet',
    header: 'Destinatário;Rua;Número;Bairro;Produto;Qtde;Peso unitário',
    row: 'Padaria;Rua do Porto;40;Centro;Farinha;3;25',
    expected: {
      stopName: 'Destinatário',
      address: 'Rua+Número+Bairro',
      label: 'Produto',
      quantity: 'Qtde',
      weight: 'Peso unitário',
    },
  },
])('suggests the columns of $source', async ({ header, row, expected }) => {
  expect(getMappedHeaders(await reviewLines(header, row))).toEqual(expected);
});

it.each([
  'Max weight (kg)',
  'capacity_kg',
  'Price per kg',
  'Email address',
  'Item total',
  'Load number',
])('does not import "%s"', async (header) => {
  expect(getMappedHeaders(await reviewLines(`Stop,${header}`, 'Net Loft,5'))).toEqual({
    stopName: 'Stop',
  });
});

it('reads a "Stop" column of numbers as the stop order', async () => {
  const review = await reviewLines('Stop,Name', '2,Net Loft', '1,Dock Cafe');

  expect(getMappedHeaders(review)).toEqual({ stopOrder: 'Stop', stopName: 'Name' });
});

it('prefers the name that every row has to a company that few have', async () => {
  const review = await reviewLines(
    'Company,Name',
    'North Ltd,Net Loft',
    ',Dock Cafe',
    ',Anchor Inn',
  );

  expect(getMappedHeaders(review)).toEqual({ stopName: 'Name' });
});

it.each([
  ['has only a pickup address', 'Pickup address,Cargo', '1 Depot Way,Oil'],
  ['has one address header twice', 'Address,Address,Cargo', '1 Depot Way,7 Pier Road,Oil'],
  ['has headers in another language', 'Gavėjas,Svoris', 'Sandėlis,12'],
])('asks to confirm the columns of a sheet that %s', async (_name, header, row) => {
  const review = await reviewLines(header, row);

  expect(review.questions).toEqual([{ kind: 'columns', isAnswered: false }]);
  expect(review.layout.dataRows).toHaveLength(1);
});

it('guesses the address, and not the town or the time, in a sheet without a header', async () => {
  const review = await reviewLines(
    '1,9:00 AM,250 S 500 E,Eastport,ME',
    '2,9:30 AM,7 Pier Road,Eastport,ME',
  );

  expect(getMappedHeaders(review)).toEqual({ address: 'Column C' });
});

it('asks for the stop column when nothing identifies a stop', async () => {
  const review = await reviewLines('Cargo,Qty', 'Oil,2');

  expect(review).toMatchObject({ drafts: [], questions: [{ kind: 'stop-column' }] });
});

it('no longer suggests a column that the user assigned to another field', async () => {
  const choices = assignColumns(NO_CHOICES, 'notes', [1]);

  const review = await reviewContent('Stop,Description\nNet Loft,Side door', { choices });

  expect(getMappedHeaders(review)).toEqual({ stopName: 'Stop', notes: 'Description' });
});

it('forgets the weight answers when another weight column is chosen', () => {
  const choices = assignColumns(
    { ...NO_CHOICES, weightBasis: 'row', weightUnitSymbol: 'g' },
    'weight',
    [2],
  );

  expect(choices).toMatchObject({ weightBasis: null, weightUnitSymbol: null });
});

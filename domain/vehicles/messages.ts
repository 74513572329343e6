export const vehicleMessages = {
  vehicle_make_required: 'Enter the make.',
  vehicle_model_required: 'Enter the model.',
  vehicle_year_invalid: 'Enter a year from {{min}} to {{max}}.',
  vehicle_serial_invalid: 'Enter 5 to 17 letters and digits.',
  vehicle_serial_duplicate: 'This number is already in your registrations.',
  vehicle_length_required: 'Enter the boat’s length in feet.',
  vehicle_length_invalid: 'Enter a length from {{min}} to {{max}} feet.',
  vehicle_renewal_early: 'Renewal opens on {{openingDate, date}}.',
  vehicle_not_draft: 'Only a draft can be changed. Contact the agency to correct a registration.',
  vehicle_on_record: 'This was registered before, so it stays on record with the agency.',
  vehicle_missing: 'Choose one of your snowmobiles, ATVs or boats for this registration.',
  vehicle_product_mismatch: '{{productName}} does not apply to this vehicle.',
} as const;

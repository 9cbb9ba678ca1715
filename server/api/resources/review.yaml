components:
  schemas:
    ReviewKind:
      description: A `late_` entry arrived after someone else closed or reassigned the job.
      type: string
      enum:
        - conflict_note
        - late_labor
        - late_part
        - late_photo
        - late_damage
        - late_signature
        - late_checklist
        - late_reading
        - late_removal
        - meter_unreadable
        - failed_item

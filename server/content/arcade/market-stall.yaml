# Example prices made up for the game. weather_appeal and crowd_factor multiply demand.
products:
  - name: Ice creams
    art: soft_ice_cream
    unit_cost_pence: 100
    usual_price_pence: 250
    weather_appeal: {hot: 1.7, mild: 1.1, wet: 0.5, cold: 0.4}
  - name: Hot chocolates
    art: hot_beverage
    unit_cost_pence: 100
    usual_price_pence: 250
    weather_appeal: {hot: 0.4, mild: 0.8, wet: 1.1, cold: 1.5}
  - name: Smoothies
    art: cup_with_straw
    unit_cost_pence: 125
    usual_price_pence: 300
    weather_appeal: {hot: 1.5, mild: 1.0, wet: 0.5, cold: 0.5}
  - name: Noodle pots
    art: steaming_bowl
    unit_cost_pence: 150
    usual_price_pence: 325
    weather_appeal: {hot: 0.5, mild: 0.9, wet: 0.9, cold: 1.4}
events:
  - {text: A football match brings big crowds, art: soccer_ball, crowd_factor: 1.6}
  - {text: Roadworks keep shoppers away, art: construction, crowd_factor: 0.6}
  - {text: An ordinary day on the pier, art: ferris_wheel, crowd_factor: 1.0}
  - {text: A coach trip is coming to town, art: bus, crowd_factor: 1.3}
  - {text: A rival stall opens next door, art: convenience_store, crowd_factor: 0.7}
  - {text: The carnival parade passes by, art: party_popper, crowd_factor: 1.7}
  - {text: The trains are cancelled, art: train, crowd_factor: 0.6}
  - {text: A busker draws a small crowd, art: guitar, crowd_factor: 1.1}
  - {text: The local paper praises your stall, art: newspaper, crowd_factor: 1.3}
  - {text: 'A quiet day: everyone is at school', art: school, crowd_factor: 0.8}
  - {text: A fun run finishes nearby, art: running_shoe, crowd_factor: 1.4}
  - {text: The usual shoppers are about, art: shopping_bags, crowd_factor: 1.0}
